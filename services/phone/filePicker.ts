import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '../FilePicker';
import type { PhoneFileStore } from './fileStore';

const IOS_TYPES = [
  'public.mp3',
  'com.microsoft.waveform-audio',
  'com.apple.m4a-audio',
  'public.mpeg-4-audio',
  'public.aiff-audio',
  'public.aifc-audio',
];

/** Providers disagree on the subtypes of m4a and aiff, and some know no type for aiff. */
const ANDROID_TYPES = ['audio/*', 'application/octet-stream'];

/** IN_PROGRESS answers a second tap while the picker opens. */
const DISMISSAL_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const type = Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES;
    return (await pick({ type }))[0];
  } catch (error) {
    if (isErrorWithCode(error) && DISMISSAL_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

async function copyPickedFile(
  uri: string,
  absolutePath: string,
): Promise<void> {
  // A failed copy leaves a directory whose name is not reported, so it goes to the cache.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'source' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  await moveFile(copyPath, absolutePath);
  await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
}

export function createPhoneFilePicker(
  documentFiles: PhoneFileStore,
): FilePicker {
  return {
    async pickAudioFile(destinationPath, onCopyStart) {
      const file = await openPicker();
      if (file === null) {
        return null;
      }
      onCopyStart?.();
      await copyPickedFile(
        file.uri,
        await documentFiles.prepareFilePath(destinationPath),
      );
      return { name: file.name };
    },
  };
}
