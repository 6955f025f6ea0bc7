import { type CameraType, CameraView } from 'expo-camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Touchable } from '@/ui/Touchable';

import { FullScreenModal } from './FullScreenModal';
import { resizePhoto } from './resizePhoto';

interface CameraModalProps {
  onCapture: (photoUri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { photoFiles } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setIsCapturing(true);
    setHasFailed(false);
    try {
      const picture = await cameraRef.current.takePictureAsync();
      const photoUri = await resizePhoto(picture.uri);
      await photoFiles.deleteTemporaryFile(picture.uri);
      onCapture(photoUri);
    } catch {
      setHasFailed(true);
      setIsCapturing(false);
    }
  }

  return (
    <FullScreenModal title={translateMessage('media.camera.title')} onClose={onClose}>
      <View className="flex-1 justify-center px-3">
        {/* The sensor's shape, so that the preview shows all that the photo will. */}
        <View
          className="w-full max-w-content shrink self-center overflow-hidden rounded-card bg-surface"
          style={{ aspectRatio: 3 / 4 }}
        >
          <CameraView
            ref={cameraRef}
            facing={facing}
            style={{ flex: 1 }}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasFailed(true)}
          />
        </View>
      </View>
      <View className="gap-3 px-5 py-4">
        {hasFailed && <Notice variant="error" message={translateMessage('media.camera.failed')} />}
        <View className="flex-row items-center justify-center gap-10">
          <View className="w-12" />
          <Touchable
            aria-label={translateMessage('media.camera.shutter')}
            disabled={!isReady || isCapturing}
            className="h-20 w-20 rounded-full border-4 border-text p-1"
            onPress={() => void capturePhoto()}
          >
            <View className="flex-1 rounded-full bg-primary" />
          </Touchable>
          <IconButton
            icon={SwitchCamera}
            label={translateMessage('media.camera.flip')}
            disabled={isCapturing}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </FullScreenModal>
  );
}
