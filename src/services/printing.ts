import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { deviceSharing } from './sharing';

export interface PrintedDocument {
  /** The file name without an extension. */
  name: string;
  html: string;
  /** Page width, height and margin in points. The HTML repeats them in `@page` for Android. */
  page: { width: number; height: number; margin: number };
}

export interface Printing {
  /** Renders the document as a PDF and opens the share sheet with it. */
  sharePdf(printedDocument: PrintedDocument): Promise<void>;
}

export const devicePrinting: Printing = {
  async sharePdf({ name, html, page: { width, height, margin } }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const file = new File((await printToFileAsync({ html, width, height, margins })).uri);
    const content = await file.bytes();
    file.delete();
    await deviceSharing.shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
  },
};
