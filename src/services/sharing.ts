import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
