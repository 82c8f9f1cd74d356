import { calculateRequiredFreeBytes } from '../../model/importRules';
import { ResponseError } from '../../services/JobsApi';
import { AttemptError, type SongErrorCode, type TaskContext } from './task';

function getUploadErrorCode({
  code,
  statusCode,
}: ResponseError): SongErrorCode {
  // A proxy can refuse a large body before the server sees it.
  return code ?? (statusCode === 413 ? 'file_too_large' : 'upload_failed');
}

export async function uploadSource({
  song,
  services: { documentFiles, jobsApi, getFreeBytes },
  request,
  emitEvent,
}: TaskContext): Promise<void> {
  emitEvent({ type: 'uploadStarted' });
  if ((await documentFiles.getSizeBytes(song.localSourceUri)) === null) {
    throw new AttemptError('source_missing');
  }
  if ((await getFreeBytes()) < calculateRequiredFreeBytes(song.durationMs)) {
    throw new AttemptError('storage_full');
  }
  try {
    const jobId = await jobsApi.createJob(request, {
      sourcePath: song.localSourceUri,
      title: song.title,
      idempotencyKey: song.attemptId,
      onProgress: fraction => emitEvent({ type: 'uploadProgressed', fraction }),
    });
    emitEvent({ type: 'jobCreated', jobId, timeMs: Date.now() });
  } catch (error) {
    throw error instanceof ResponseError
      ? new AttemptError(getUploadErrorCode(error))
      : error;
  }
}
