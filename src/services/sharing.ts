import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Runs at launch, since Android's receiving app may read a file after the share sheet closes. */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export const deviceSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
