import './viewShot.css';

import { browserSharing } from './sharing';

import type { Printing } from '@/services/printing';

/** Downloads the HTML from which a phone renders the PDF. */
export const browserPrinting: Printing = {
  sharePdf: ({ name, html }) =>
    browserSharing.shareFile({
      name: `${name}.html`,
      mimeType: 'text/html',
      content: new TextEncoder().encode(html),
    }),
};
