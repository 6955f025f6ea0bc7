import { base64 } from '@scure/base';
import { decode as decodeJpeg } from 'jpeg-js';
import decodeQr from 'qr/decode.js';

/**
 * Returns the text of the QR code in a JPEG, or null if there is none. This runs in JavaScript
 * because the camera's own scanner on Android is ML Kit, which sends usage metrics to Google.
 */
export function decodeQrImage(jpegBase64: string): string | null {
  const image = decodeJpeg(base64.decode(jpegBase64), { useTArray: true });
  try {
    return decodeQr(image);
  } catch {
    return null;
  }
}
