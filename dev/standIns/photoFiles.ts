import type { PhotoFiles } from '@/services/photoFiles';

function getCacheName(profileId: string): string {
  return `queued-photos.${profileId}`;
}

function openCache(profileId: string): Promise<Cache> {
  return caches.open(getCacheName(profileId));
}

/** Keeps photos in the browser's Cache Storage, with one cache for each profile. */
export const browserPhotoFiles: PhotoFiles = {
  readTemporaryFile: async (uri) => (await fetch(uri)).blob(),
  // An object URL lasts until the page closes.
  deleteTemporaryFile: async () => {},
  async storePhoto(profileId, photoId, sourceUri) {
    const image = await browserPhotoFiles.readTemporaryFile(sourceUri);
    await (await openCache(profileId)).put(photoId, new Response(image));
  },
  async readPhoto(profileId, photoId) {
    const response = await (await openCache(profileId)).match(photoId);
    return response?.blob() ?? null;
  },
  deletePhoto: async (profileId, photoId) =>
    void (await (await openCache(profileId)).delete(photoId)),
  deleteProfilePhotos: async (profileId) => void (await caches.delete(getCacheName(profileId))),
};
