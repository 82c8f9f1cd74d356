import { basename } from 'node:path';
import type { FileStore } from '../../services/FileStore';
import type { ShareSheet } from '../../services/ShareSheet';

export interface SharedFile {
  name: string;
  content: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  /** The files of each sheet that was opened. */
  sheets: SharedFile[][];
  /** While set, the sheet fails to open. */
  error: Error | null;
}

export function createFakeShareSheet(cacheFiles: FileStore): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sheets: [],
    error: null,
    async shareFiles(paths) {
      if (shareSheet.error) {
        throw shareSheet.error;
      }
      const files = paths.map(async path => ({
        name: basename(path),
        content: await cacheFiles.readBytes(path, 0, Infinity),
      }));
      shareSheet.sheets.push(await Promise.all(files));
    },
  };
  return shareSheet;
}
