import type { Song } from '../../model/song';
import type { SongEvent } from '../../model/songTransitions';
import type {
  ErrorCode,
  JobErrorCode,
  RequestContext,
} from '../../services/JobsApi';
import type { Services } from '../../services/Services';

export type SongErrorCode =
  | ErrorCode
  | JobErrorCode
  | 'timeout'
  | 'storage_full'
  | 'source_missing'
  | 'upload_failed'
  | 'download_failed'
  | 'unexpected_error';

/** Ends the current attempt and marks the song as failed. */
export class AttemptError extends Error {
  constructor(readonly code: SongErrorCode) {
    super(`Attempt failed with code ${code}`);
  }
}

export interface TaskContext {
  /** The song as it was when the task started. */
  song: Song;
  services: Services;
  request: RequestContext;
  emitEvent(event: SongEvent): void;
}

/**
 * Takes a song through one phase. A task can be repeated from its start after a temporary error or
 * an app restart.
 */
export type Task = (context: TaskContext) => Promise<void>;

/** Resolves after delayMs, or as soon as signal aborts. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const finishDelay = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishDelay);
      resolve();
    };
    const timer = setTimeout(finishDelay, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishDelay);
  });
}
