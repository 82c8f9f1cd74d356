import {
  isSongInProgress,
  type ProgressSample,
  type Song,
  type SongStage,
} from './song';
import { getStemPath } from './songPaths';
import type { StemKind } from './stem';

export const PROCESSING_TIMEOUT_MS = 20 * 60_000;

/** The server's share of the processing progress. The download is the rest. */
const JOB_PROGRESS_SHARE = 90;

export type JobSummary = Pick<
  Song,
  'durationMs' | 'bpm' | 'beatOffsetMs' | 'key' | 'stems'
>;

interface JobProgressed {
  type: 'jobProgressed';
  timeMs: number;
  fraction: number;
  stage: SongStage;
  queuePosition: number | null;
}

export type SongEvent =
  | { type: 'uploadStarted' }
  | { type: 'uploadProgressed'; fraction: number }
  | { type: 'jobCreated'; jobId: string; timeMs: number }
  | JobProgressed
  | { type: 'jobFinished' }
  | { type: 'downloadStarted'; summary: JobSummary }
  | { type: 'downloadProgressed'; fraction: number }
  | { type: 'stemSaved'; kind: StemKind }
  | { type: 'downloadFinished'; stemLevels: Record<StemKind, number> }
  | { type: 'failed'; errorCode: string }
  | { type: 'cancelled' }
  | { type: 'restarted'; attemptId: string };

/** The fields with which every attempt starts. */
export const INITIAL_ATTEMPT_STATE = {
  status: 'pending',
  jobId: null,
  jobStartTimeMs: null,
  progress: 0,
  firstProgressSample: null,
  remainingMs: null,
  stage: null,
  queuePosition: null,
  errorCode: null,
  bpm: null,
  beatOffsetMs: null,
  key: null,
  stems: [],
  stemLevels: null,
} satisfies Partial<Song>;

export type SongPhase = 'upload' | 'job' | 'download';

/** Returns the work that a song needs next, or null if it needs none. */
export function getSongPhase(song: Song): SongPhase | null {
  if (song.status === 'processing') {
    return song.stage === 'download' ? 'download' : 'job';
  }
  return isSongInProgress(song) ? 'upload' : null;
}

/** The phases in which each event is valid. */
const EVENT_PHASES: Record<SongEvent['type'], (SongPhase | null)[]> = {
  uploadStarted: ['upload'],
  uploadProgressed: ['upload'],
  jobCreated: ['upload'],
  jobProgressed: ['job'],
  jobFinished: ['job'],
  downloadStarted: ['download'],
  downloadProgressed: ['download'],
  stemSaved: ['download'],
  downloadFinished: ['download'],
  failed: ['upload', 'job', 'download'],
  cancelled: ['upload', 'job', 'download'],
  restarted: [null],
};

function estimateRemainingMs(
  first: ProgressSample,
  latest: ProgressSample,
): number {
  const msPerPercent =
    (latest.timeMs - first.timeMs) / (latest.progress - first.progress);
  return Math.round(msPerPercent * (100 - latest.progress));
}

function getJobProgressChanges(
  song: Song,
  { timeMs, fraction, stage, queuePosition }: JobProgressed,
): Partial<Song> {
  const progress = Math.round(fraction * JOB_PROGRESS_SHARE);
  if (queuePosition !== null) {
    // A job also returns to the queue when its worker is lost.
    return {
      stage,
      queuePosition,
      progress,
      firstProgressSample: null,
      remainingMs: null,
    };
  }
  if (progress < song.progress) {
    // A poll response can arrive after a newer WebSocket message.
    return {};
  }
  if (progress === song.progress) {
    return { stage, queuePosition };
  }
  const sample = { timeMs, progress };
  return {
    stage,
    queuePosition,
    progress,
    firstProgressSample: song.firstProgressSample ?? sample,
    remainingMs:
      song.firstProgressSample &&
      estimateRemainingMs(song.firstProgressSample, sample),
  };
}

/** The song state machine: returns the fields that event changes; none if it is not valid now. */
export function getSongChanges(song: Song, event: SongEvent): Partial<Song> {
  if (!EVENT_PHASES[event.type].includes(getSongPhase(song))) {
    return {};
  }
  switch (event.type) {
    case 'uploadStarted':
      return { status: 'uploading', stage: 'upload', progress: 0 };
    case 'uploadProgressed':
      return { progress: Math.floor(event.fraction * 100) };
    case 'jobCreated':
      return {
        status: 'processing',
        stage: 'separation',
        progress: 0,
        jobId: event.jobId,
        jobStartTimeMs: event.timeMs,
      };
    case 'jobProgressed':
      return getJobProgressChanges(song, event);
    case 'jobFinished':
      return {
        stage: 'download',
        progress: JOB_PROGRESS_SHARE,
        queuePosition: null,
        remainingMs: null,
      };
    case 'downloadStarted':
      return event.summary;
    case 'downloadProgressed':
      return {
        progress: Math.floor(
          JOB_PROGRESS_SHARE + event.fraction * (100 - JOB_PROGRESS_SHARE),
        ),
      };
    case 'stemSaved': {
      const localUri = getStemPath(song.id, event.kind);
      return {
        stems: song.stems.map(stem =>
          stem.kind === event.kind
            ? { ...stem, localUri, downloaded: true }
            : stem,
        ),
      };
    }
    case 'downloadFinished':
      return {
        status: 'ready',
        stage: null,
        progress: 100,
        stemLevels: event.stemLevels,
      };
    case 'failed':
      return {
        ...INITIAL_ATTEMPT_STATE,
        status: 'failed',
        errorCode: event.errorCode,
      };
    case 'cancelled':
      return { ...INITIAL_ATTEMPT_STATE, status: 'cancelled' };
    case 'restarted':
      return { ...INITIAL_ATTEMPT_STATE, attemptId: event.attemptId };
  }
}
