/** Photo files in memory. `storedKeys` holds "<profile id>/<photo id>" for each stored photo. */
export function createFakePhotoFiles() {
  const storedKeys = new Set<string>();
  return {
    storedKeys,
    readTemporaryFile: async () => new Blob(['image']),
    deleteTemporaryFile: jest.fn(async () => {}),
    storePhoto: async (profileId, photoId) => void storedKeys.add(`${profileId}/${photoId}`),
    readPhoto: async (profileId, photoId) =>
      storedKeys.has(`${profileId}/${photoId}`) ? new Blob(['image']) : null,
    deletePhoto: async (profileId, photoId) => void storedKeys.delete(`${profileId}/${photoId}`),
    deleteProfilePhotos: async (profileId) =>
      storedKeys.forEach((key) => key.startsWith(`${profileId}/`) && storedKeys.delete(key)),
  };
}
