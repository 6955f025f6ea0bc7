export type PhotoFiles = object;

export const devicePhotoFiles: PhotoFiles = {};
