import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes a JPEG whose longer edge is at most 1600 pixels, and returns its URI. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered size has the EXIF orientation applied; the camera's reported size may not.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context
    .resize({
      width: Math.round(original.width * scale),
      height: Math.round(original.height * scale),
    })
    .renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return uri;
}
