import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useConnection, useIsSocketConnected } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const MAX_ATTEMPT_COUNT = 2;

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

/** The image loader hides the status code, so the first error is treated as an expired token. */
function useAuthorizedSource(uri: string) {
  const { tokenSource } = useConnection();
  const isConnected = useIsSocketConnected();
  const [attempt, setAttempt] = useState<{ accessToken: string; number: number } | null>(null);
  const [failures, setFailures] = useState({ count: 0, isConnected });
  // Failures from before a reconnection no longer count.
  const failureCount = failures.isConnected === isConnected ? failures.count : 0;
  const hasFailed = failureCount >= MAX_ATTEMPT_COUNT;

  useEffect(() => {
    if (hasFailed) return;
    void tokenSource
      .getAccessToken()
      // Offline there is no token, but the loader may have the image in its cache.
      .catch(() => '')
      .then((accessToken) => setAttempt({ accessToken, number: failureCount }));
  }, [tokenSource, failureCount, hasFailed]);

  const source = useMemo(
    () =>
      attempt && {
        uri,
        cacheKey: uri,
        headers: { Authorization: `Bearer ${attempt.accessToken}` },
      },
    [uri, attempt],
  );

  function handleError(): void {
    if (attempt && failureCount === 0) tokenSource.discardAccessToken(attempt.accessToken);
    setFailures({ count: failureCount + 1, isConnected });
  }

  return { source, attemptNumber: attempt?.number, hasFailed, handleError };
}
