import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { uploadPhoto, useUploadClient } from '@/offline/uploads';
import { useServices } from '@/services/appServices';

interface PhotoUpload {
  id: string;
  context: Schemas['PhotoContext'];
  /** A JPEG or PNG file on the device. It is sent as it is. */
  uri: string;
}

/** Uploads at once. A photo that must also work offline goes through the offline queue. */
export function useUploadPhoto() {
  const api = useUploadClient();
  const { photoFiles } = useServices();
  return useMutation({
    mutationFn: async ({ uri, ...fields }: PhotoUpload) =>
      uploadPhoto(api, { ...fields, file: await photoFiles.readTemporaryFile(uri) }),
  });
}
