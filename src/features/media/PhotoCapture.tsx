import { useCameraPermissions } from 'expo-camera';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { Keyboard, Linking, View } from 'react-native';

import { useIsInForeground } from '@/api/network';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { CameraModal } from './CameraModal';

interface PhotoCaptureProps {
  /** A resized JPEG in a temporary file, or null before the capture. */
  photoUri: string | null;
  onChange: (photoUri: string | null) => void;
  /** Makes the control compact, and lets the child remove the photo again. */
  isOptional?: boolean;
}

/** The photo field of a form: opens the camera, previews the result and explains a denial. */
export function PhotoCapture({ photoUri, onChange, isOptional }: PhotoCaptureProps) {
  const { photoFiles } = useServices();
  const [permission, requestPermission, reloadPermission] = useCameraPermissions();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isInForeground = useIsInForeground();
  // The permission may have changed in the system's settings.
  useEffect(() => void (isInForeground && reloadPermission()), [isInForeground, reloadPermission]);

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setIsCameraOpen((await requestPermission()).granted);
  }

  function replacePhoto(newPhotoUri: string | null): void {
    if (photoUri) void photoFiles.deleteTemporaryFile(photoUri);
    setIsCameraOpen(false);
    onChange(newPhotoUri);
  }

  return (
    <>
      {photoUri ? (
        <PhotoPreview
          photoUri={photoUri}
          onRetake={() => void openCamera()}
          onRemove={isOptional ? () => replacePhoto(null) : undefined}
        />
      ) : permission?.status === 'denied' ? (
        <PermissionHelp canAskAgain={permission.canAskAgain} onAsk={() => void openCamera()} />
      ) : (
        <CameraButton isOptional={isOptional} onPress={() => void openCamera()} />
      )}
      {isCameraOpen && (
        <CameraModal onCapture={replacePhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </>
  );
}

function CameraButton({ isOptional, onPress }: { isOptional?: boolean; onPress: () => void }) {
  const label = translateMessage(isOptional ? 'media.addPhoto' : 'media.takePhoto');
  return (
    <Touchable
      aria-label={label}
      className={`items-center gap-3 rounded-card border border-dashed border-input-border px-4 ${isOptional ? 'flex-row py-3' : 'py-6'}`}
      onPress={onPress}
    >
      <IconCircle icon={Camera} size={isOptional ? 44 : 64} />
      <View className={`gap-0.5 ${isOptional ? 'flex-1' : 'items-center'}`}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="secondary" className={isOptional ? '' : 'text-center'}>
          {translateMessage('media.approvalHint')}
        </Text>
      </View>
    </Touchable>
  );
}

function PhotoPreview({
  photoUri,
  onRetake,
  onRemove,
}: {
  photoUri: string;
  onRetake: () => void;
  onRemove?: () => void;
}) {
  return (
    <View className="gap-2">
      <View className="h-60 overflow-hidden rounded-card bg-border">
        <Image
          source={{ uri: photoUri }}
          accessibilityLabel={translateMessage('media.preview')}
          cachePolicy="none"
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-5">
        <Button
          variant="outline"
          size="medium"
          icon={RotateCcw}
          label={translateMessage('media.retake')}
          onPress={onRetake}
        />
        {onRemove && (
          <Button
            variant="dangerLink"
            size="medium"
            label={translateMessage('media.remove')}
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}

function PermissionHelp({ canAskAgain, onAsk }: { canAskAgain: boolean; onAsk: () => void }) {
  return (
    <Card tint="yellow">
      <Row
        leading={<IconCircle icon={CameraOff} tint="surface" />}
        title={translateMessage('media.permission.title')}
      />
      <Text>{translateMessage('media.permission.message')}</Text>
      <Button
        variant="outline"
        size="medium"
        label={translateMessage(`media.permission.${canAskAgain ? 'allow' : 'openSettings'}`)}
        onPress={canAskAgain ? onAsk : () => void Linking.openSettings()}
      />
    </Card>
  );
}
