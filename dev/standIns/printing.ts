import './viewShot.css';

import type { Printing } from '@/services/printing';

import { browserSharing } from './sharing';

/** Downloads the HTML from which a phone renders the PDF. */
export const browserPrinting: Printing = {
  sharePdf: ({ name, html }) =>
    browserSharing.shareFile({
      name: `${name}.html`,
      mimeType: 'text/html',
      content: new TextEncoder().encode(html),
    }),
};
