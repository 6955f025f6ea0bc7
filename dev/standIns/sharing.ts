import type { Sharing } from '@/services/sharing';

/** Downloads the file instead of opening a share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
