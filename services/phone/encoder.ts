import type { Spec as NativeEncoder } from '../../encoder/spec/NativeEncoder';
import { MP3_BITRATES_KBPS } from '../../model/exportFormat';
import {
  type Encoder,
  EncoderError,
  type EncoderErrorCode,
  type EncoderInput,
} from '../Encoder';
import type { PhoneFileStore } from './fileStore';

type PathResolver = Pick<PhoneFileStore, 'getAbsolutePath' | 'prepareFilePath'>;

export function createPhoneEncoder(
  nativeEncoder: NativeEncoder,
  fileStores: Record<EncoderInput['fileStore'], PathResolver>,
): Encoder {
  let nextTaskId = 0;
  return {
    async encodeMix({ inputs, outputPath, format, signal, onProgress }) {
      const request = {
        inputs: inputs.map(({ fileStore, path, gain }) => ({
          path: fileStores[fileStore].getAbsolutePath(path),
          gain,
        })),
        outputPath: await fileStores.cacheFiles.prepareFilePath(outputPath),
        mp3BitrateKbps: MP3_BITRATES_KBPS[format],
      };
      if (signal.aborted) {
        throw new EncoderError('cancelled', 'signal is already aborted');
      }
      const taskId = nextTaskId++;
      const cancelTask = (): void => nativeEncoder.cancelTask(taskId);
      signal.addEventListener('abort', cancelTask);
      const failure = await nativeEncoder.startTask(
        taskId,
        request,
        onProgress,
      );
      signal.removeEventListener('abort', cancelTask);
      if (failure) {
        throw new EncoderError(
          failure.code as EncoderErrorCode,
          failure.message,
        );
      }
    },
  };
}
