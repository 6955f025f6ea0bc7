import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { useUploadPhoto } from '@/features/media/queries';

/** `uploadCard` captures the view that holds `artworkRef` and returns the id of the stored photo. */
export function useCardUpload() {
  const artworkRef = useRef<View>(null);
  const uploadPhoto = useUploadPhoto();

  async function uploadCard(): Promise<string> {
    // The default iOS renderer can return a blank image for a view that is larger than the screen.
    const location = await captureRef(artworkRef, { format: 'png', useRenderInContext: true });
    try {
      // iOS returns a path, and Android a URI.
      const uri = location.startsWith('/') ? `file://${location}` : location;
      const id = randomUUID();
      await uploadPhoto.mutateAsync({ id, context: 'business', uri });
      return id;
    } finally {
      releaseCapture(location);
    }
  }

  return { artworkRef, uploadCard };
}
