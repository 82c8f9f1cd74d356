import {
  hasUnsupportedExtension,
  MAX_DURATION_MS,
  MAX_SOURCE_BYTES,
} from '../../model/importRules';
import { readAudioFormat } from '../../services/audioFormat';
import type { FileStore } from '../../services/FileStore';
import type { RejectionCode, Validation } from './importSelectionSlice';

/** Validates the copy at path of the file that the user knows as fileName. */
export async function validateSource(
  files: FileStore,
  path: string,
  fileName: string,
): Promise<Validation> {
  const rejectFile = (code: RejectionCode): Validation => ({
    status: 'rejected',
    fileName,
    code,
  });
  if (hasUnsupportedExtension(fileName)) {
    return rejectFile('unsupported_format');
  }
  const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
  if (sizeBytes > MAX_SOURCE_BYTES) {
    return rejectFile('file_too_large');
  }
  const format = await readAudioFormat(files, path, fileName);
  if (format?.sourceFormat === null) {
    return rejectFile('unsupported_format');
  }
  if (!format?.durationMs) {
    return rejectFile('corrupt_file');
  }
  const { sourceFormat, durationMs } = format;
  if (durationMs > MAX_DURATION_MS) {
    return rejectFile('duration_exceeded');
  }
  return {
    status: 'accepted',
    fileName,
    source: { sourceFormat, durationMs, sizeBytes },
  };
}
