import type { FilePicker } from '../../services/FilePicker';
import type { PreviewFileStore } from './fileStore';

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'audio/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createPreviewFilePicker(
  documentFiles: PreviewFileStore,
): FilePicker {
  return {
    async pickAudioFile(destinationPath, onCopyStart) {
      const file = await chooseFile();
      if (file === null) {
        return null;
      }
      onCopyStart?.();
      await documentFiles.writeFile(destinationPath, file);
      return { name: file.name };
    },
  };
}
