import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { FamilyCipher } from './familyCipher';

type ExportedRow = Record<string, string | null>;

const ENCRYPTED_FILES = [
  { path: 'data/memory_entry.json', column: 'text', idColumn: 'id' },
  { path: 'data/compass_message.json', column: 'text', idColumn: 'id' },
  { path: 'data/alert.json', column: 'excerpt', idColumn: 'message_id' },
];

/** Replaces each envelope in an export by its text. One that this device cannot open stays. */
export function decryptArchive(archive: Uint8Array, cipher: FamilyCipher): Uint8Array {
  const files = unzipSync(archive);
  for (const { path, column, idColumn } of ENCRYPTED_FILES) {
    const file = files[path];
    if (!file) throw new Error(`archive has no file ${path}`);
    const rows = (JSON.parse(strFromU8(file)) as ExportedRow[]).map((row) => {
      const stored = { text: null, sealedText: row[`sealed_${column}`] ?? null };
      const text = cipher.decodeText(row[idColumn] ?? '', stored);
      return text === null ? row : { ...row, [column]: text, [`sealed_${column}`]: null };
    });
    files[path] = strToU8(JSON.stringify(rows, null, 2));
  }
  // Photos make up most of the archive and are already compressed.
  return zipSync(files, { level: 0 });
}
