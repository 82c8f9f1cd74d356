import {
  PROCESSING_TIMEOUT_MS,
  type SongEvent,
} from '../../model/songTransitions';
import type { JobProgress } from '../../services/JobsApi';
import { AttemptError, type TaskContext, waitForDelay } from './task';

export const POLL_INTERVAL_MS = 3000;

/** Converts the state of a job that has not failed. */
export function createJobEvent(job: JobProgress): SongEvent {
  return job.status === 'done'
    ? { type: 'jobFinished' }
    : {
        type: 'jobProgressed',
        timeMs: Date.now(),
        fraction: job.progress / 100,
        stage: job.stage ?? 'separation',
        queuePosition: job.queuePosition,
      };
}

export async function pollJob({
  song,
  services: { jobsApi },
  request,
  emitEvent,
}: TaskContext): Promise<void> {
  while (!request.signal.aborted) {
    // Measured before the request, because the app can be suspended while it awaits the response.
    const elapsedMs = Date.now() - song.jobStartTimeMs!;
    const job = await jobsApi.getJob(request, song.jobId!);
    if (job.status === 'failed') {
      throw new AttemptError(job.error ?? 'processing_failed');
    }
    emitEvent(createJobEvent(job));
    if (job.status === 'done') {
      return;
    }
    if (elapsedMs > PROCESSING_TIMEOUT_MS) {
      throw new AttemptError('timeout');
    }
    await waitForDelay(POLL_INTERVAL_MS, request.signal);
  }
}
