import { getResultDirectory, getSongDirectory } from '../../model/songPaths';
import type { AppThunk } from '../hooks';
import { createRequestContext } from '../serverAccess';
import { selectSong } from './songsSlice';

/** Ignores a failure, because the job expires on the server anyway. */
export function requestJobDeletion(jobId: string | null): AppThunk {
  return (_dispatch, getState, { buildInfo, jobsApi }) => {
    const request = createRequestContext(getState(), buildInfo);
    if (jobId !== null && request !== null) {
      jobsApi.deleteJob(request, jobId).catch(() => {});
    }
  };
}

/** Deletes all files of a deleted song, or the results of a failed or cancelled one. */
export function deleteUnusedFiles(songId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { documentFiles }) => {
    const song = selectSong(getState(), songId);
    if (song === undefined) {
      await documentFiles.deletePath(getSongDirectory(songId));
    } else if (song.status === 'failed' || song.status === 'cancelled') {
      await documentFiles.deletePath(getResultDirectory(songId));
    }
  };
}
