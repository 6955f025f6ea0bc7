import { Directory, File, Paths } from 'expo-file-system';

/** Image files on the device. A stored photo survives restarts until it is deleted. */
export interface PhotoFiles {
  /** Returns a temporary file, such as a camera's output, as a part for FormData. */
  readTemporaryFile(uri: string): Promise<Blob>;
  deleteTemporaryFile(uri: string): Promise<void>;
  storePhoto(profileId: string, photoId: string, sourceUri: string): Promise<void>;
  /** Returns a stored photo as a part for FormData, or null if it is missing. */
  readPhoto(profileId: string, photoId: string): Promise<Blob | null>;
  deletePhoto(profileId: string, photoId: string): Promise<void>;
  deleteProfilePhotos(profileId: string): Promise<void>;
}

// iOS moves the app's container on updates, so paths are derived and never stored.
function getProfileDirectory(profileId: string): Directory {
  return new Directory(Paths.document, 'queued-photos', profileId);
}

function getPhotoFile(profileId: string, photoId: string): File {
  return new File(getProfileDirectory(profileId), `${photoId}.jpg`);
}

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

// Expo's fetch encodes a File in FormData, but not React Native's { uri } parts.
export const devicePhotoFiles: PhotoFiles = {
  readTemporaryFile: async (uri) => new File(uri),
  deleteTemporaryFile: (uri) => deleteEntry(new File(uri)),
  async storePhoto(profileId, photoId, sourceUri) {
    getProfileDirectory(profileId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(profileId, photoId));
  },
  async readPhoto(profileId, photoId) {
    const file = getPhotoFile(profileId, photoId);
    return file.exists ? file : null;
  },
  deletePhoto: (profileId, photoId) => deleteEntry(getPhotoFile(profileId, photoId)),
  deleteProfilePhotos: (profileId) => deleteEntry(getProfileDirectory(profileId)),
};
