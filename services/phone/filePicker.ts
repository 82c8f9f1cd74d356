import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../FilePicker';
import type { FileStore } from '../FileStore';

const LOCAL_COPY_NAME = 'source';

export function createPhoneFilePicker(documentFiles: FileStore): FilePicker {
  return {
    async pickAudioFile(destinationPath) {
      const files = await pick({ type: [types.audio] }).catch(error => {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      });
      if (files === null) {
        return null;
      }
      const [copy] = await keepLocalCopy({
        files: [{ uri: files[0].uri, fileName: LOCAL_COPY_NAME }],
        destination: 'documentDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      // keepLocalCopy creates one uniquely named directory for the copy.
      const [copyDirectory] = copy.localUri.split('/').slice(-2);
      await documentFiles.moveFile(
        `${copyDirectory}/${LOCAL_COPY_NAME}`,
        destinationPath,
      );
      await documentFiles.deletePath(copyDirectory);
      return { name: files[0].name };
    },
  };
}
