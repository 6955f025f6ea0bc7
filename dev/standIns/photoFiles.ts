import type { PhotoFiles } from '@/services/photoFiles';

export const browserPhotoFiles: PhotoFiles = {};
