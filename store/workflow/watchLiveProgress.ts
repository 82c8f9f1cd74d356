import type { AppThunk } from '../hooks';
import { createRequestContext } from '../serverAccess';
import { selectSong, songEventOccurred } from '../songs/songsSlice';
import { createJobEvent } from './pollJob';

/**
 * Applies the WebSocket messages of a song's job between polls. Failures are left to the poll.
 * Returns a function that closes the connection.
 */
export function watchLiveProgress(songId: string): AppThunk<() => void> {
  return (dispatch, getState, { buildInfo, jobsApi }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const song = selectSong(getState(), songId);
    const request = createRequestContext(getState(), buildInfo, signal);
    if (song?.jobId && request !== null) {
      jobsApi.subscribeToJob(request, song.jobId, job => {
        if (job.status !== 'failed') {
          dispatch(songEventOccurred(song, createJobEvent(job)));
        }
      });
    }
    return () => controller.abort();
  };
}
