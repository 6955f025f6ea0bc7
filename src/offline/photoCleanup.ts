import { Image } from 'expo-image';

import type { ProfileStore } from '@/auth/profileStore';
import type { PhotoFiles } from '@/services/photoFiles';

/** Makes the removal of a profile delete its queued photos and the cached images. */
export function registerPhotoCleanup(profileStore: ProfileStore, photoFiles: PhotoFiles): void {
  profileStore.addRemovalListener(async ({ id }) => {
    await Promise.all([
      photoFiles.deleteProfilePhotos(id),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  });
}
