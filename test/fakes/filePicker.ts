import type { FilePicker } from '../../services/FilePicker';
import type { FileStore } from '../../services/FileStore';

export interface FakeFilePicker extends FilePicker {
  /** The file that the user chooses; null cancels the picker. */
  nextFile: { name: string | null; content: Uint8Array } | null;
}

export function createFakeFilePicker(documentFiles: FileStore): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    async pickAudioFile(destinationPath, onCopyStart) {
      if (picker.nextFile === null) {
        return null;
      }
      onCopyStart?.();
      await documentFiles.writeBytes(destinationPath, picker.nextFile.content);
      return { name: picker.nextFile.name };
    },
  };
  return picker;
}
