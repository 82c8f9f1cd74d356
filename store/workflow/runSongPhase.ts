import type { Song } from '../../model/song';
import type { SongEvent, SongPhase } from '../../model/songTransitions';
import { isDiskFullError } from '../../services/FileStore';
import {
  ConnectionError,
  type RequestContext,
  ResponseError,
} from '../../services/JobsApi';
import { reportDiagnostics } from '../diagnostics';
import type { AppThunk } from '../hooks';
import { flushState } from '../persistence';
import { deleteUnusedFiles, requestJobDeletion } from '../songs/cleanup';
import { selectSong, songEventOccurred } from '../songs/songsSlice';
import { downloadResults } from './downloadResults';
import { POLL_INTERVAL_MS, pollJob } from './pollJob';
import { songStalled } from './stalledSongsSlice';
import {
  AttemptError,
  type SongErrorCode,
  type Task,
  waitForDelay,
} from './task';
import { uploadSource } from './uploadSource';

const TASKS: Record<SongPhase, Task> = {
  upload: uploadSource,
  job: pollJob,
  download: downloadResults,
};

/** A repeated transfer costs data, so it waits longer than a repeated poll. */
export const TRANSFER_RETRY_DELAY_MS = 10_000;

/** Returns null for a temporary error, after which the task is repeated. */
function getErrorCode(error: unknown): SongErrorCode | null {
  if (error instanceof AttemptError) {
    return error.code;
  }
  if (isDiskFullError(error)) {
    return 'storage_full';
  }
  if (error instanceof ResponseError) {
    return error.code === 'job_not_found' ? error.code : null;
  }
  return error instanceof ConnectionError ? null : 'unexpected_error';
}

function handleTaskEvent(song: Song, event: SongEvent): AppThunk {
  return (dispatch, getState) => {
    dispatch(songEventOccurred(song, event));
    const currentSong = selectSong(getState(), song.id);
    if (event.type === 'jobCreated' && currentSong?.jobId !== event.jobId) {
      // The response arrived after Cancel or Delete.
      dispatch(requestJobDeletion(event.jobId));
    }
    if (event.type === 'downloadFinished') {
      dispatch(
        reportDiagnostics('song_ready', {
          sourceFormat: song.sourceFormat,
          durationMinutes: Math.round(song.durationMs / 60_000),
          processingMs: Date.now() - song.jobStartTimeMs!,
        }),
      );
    }
  };
}

/** Runs the task of phase until it succeeds, the song fails or request.signal aborts. */
export function runSongPhase(
  songId: string,
  phase: SongPhase,
  request: RequestContext,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { signal } = request;
    while (!signal.aborted) {
      const song = selectSong(getState(), songId)!;
      const emitEvent = (event: SongEvent): void =>
        dispatch(handleTaskEvent(song, event));
      try {
        await TASKS[phase]({ song, services, request, emitEvent });
        break;
      } catch (error) {
        if (signal.aborted) {
          break;
        }
        const errorCode = getErrorCode(error);
        if (errorCode !== null) {
          emitEvent({ type: 'failed', errorCode });
          dispatch(requestJobDeletion(song.jobId));
          dispatch(reportDiagnostics('song_failed', { errorCode, phase }));
          break;
        }
        dispatch(songStalled(songId));
        await waitForDelay(
          phase === 'job' ? POLL_INTERVAL_MS : TRANSFER_RETRY_DELAY_MS,
          signal,
        );
      }
    }
    // A kill must not repeat a phase that has ended.
    await dispatch(flushState());
    if (phase === 'download') {
      // Includes the files that arrived after Cancel or Delete.
      await dispatch(deleteUnusedFiles(songId));
    }
  };
}
