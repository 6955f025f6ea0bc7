import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { useAuthorizedSource } from './useAuthorizedSource';

interface AuthorizedImageProps {
  photo: Schemas['PhotoSummary'];
  label: string;
  isThumbnail: boolean;
  contentFit: ImageContentFit;
}

/** Fills its parent with an image from the server. Mount it with the photo's id as key. */
export function AuthorizedImage({ photo, label, isThumbnail, contentFit }: AuthorizedImageProps) {
  const { apiUrl } = useServices();
  const uri = `${apiUrl}/media/${photo.id}${isThumbnail ? '/thumbnail' : ''}`;
  const { source, attemptNumber, hasFailed, handleError } = useAuthorizedSource(uri);

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-1.5 p-2">
        <Icon icon={ImageOff} />
        <Text variant="secondary" tone="default" className="text-center">
          {translateMessage('media.loadFailed')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      key={attemptNumber}
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      // A photo that may yet be rejected leaves no copy on the device.
      cachePolicy={photo.state === 'approved' ? 'memory-disk' : 'memory'}
      style={{ flex: 1 }}
      onError={handleError}
    />
  );
}
