import type { ShareSheet } from '../../services/ShareSheet';
import type { PreviewFileStore } from './fileStore';

/** Downloads each file. */
export function createPreviewShareSheet(
  cacheFiles: PreviewFileStore,
): ShareSheet {
  return {
    async shareFiles(paths) {
      for (const path of paths) {
        const file = await cacheFiles.readFile(path);
        const link = document.createElement('a');
        link.href = URL.createObjectURL(file);
        link.download = file.name;
        link.click();
      }
    },
  };
}
