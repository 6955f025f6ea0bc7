import { useMutation } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import { CameraModal } from '@/features/media/CameraModal';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import type { PhotoFiles } from '@/services/photoFiles';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { decodeQrImage } from './decodeQrImage';

const DECODE_WIDTH = 640;

/** Decodes a photo and deletes it, since it shows the key. */
async function readQrPhoto(photoFiles: PhotoFiles, photoUri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(photoUri)
    .resize({ width: DECODE_WIDTH })
    .renderAsync();
  const { uri, base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, base64: true });
  await Promise.all([photoUri, uri].map(photoFiles.deleteTemporaryFile));
  const text = decodeQrImage(base64);
  if (text === null) throw new Error('photo contains no QR code');
  return text;
}

export function ScanKeyButton({ onScan }: { onScan: (text: string) => void }) {
  const { photoFiles } = useServices();
  const [permission, requestPermission] = useCameraPermissions();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const scan = useMutation({
    mutationFn: (photoUri: string) => readQrPhoto(photoFiles, photoUri),
    onSuccess: onScan,
  });

  function scanPhoto(photoUri: string): void {
    setIsCameraOpen(false);
    scan.mutate(photoUri);
  }

  return (
    <>
      <Button
        icon={ScanLine}
        label={translateMessage('privateMode.scan')}
        isLoading={scan.isPending}
        onPress={() => void requestPermission().then(({ granted }) => setIsCameraOpen(granted))}
      />
      {permission?.status === 'denied' && (
        <Notice variant="warning" message={translateMessage('privateMode.cameraDenied')} />
      )}
      {scan.isError && (
        <Notice variant="error" message={translateMessage('privateMode.scanFailed')} />
      )}
      {isCameraOpen && <CameraModal onCapture={scanPhoto} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}
