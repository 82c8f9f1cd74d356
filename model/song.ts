import type { Stem, StemKind } from './stem';

export type SourceFormat = 'mp3' | 'wav' | 'm4a' | 'aiff';

export type SongStatus =
  | 'pending'
  | 'uploading'
  | 'processing'
  | 'ready'
  | 'failed'
  | 'cancelled';

/** In order. A song is still processing while its results download. */
export const SONG_STAGES = [
  'upload',
  'separation',
  'chords',
  'tempo',
  'download',
] as const;

export type SongStage = (typeof SONG_STAGES)[number];

export interface ProgressSample {
  timeMs: number;
  progress: number;
}

export interface Song {
  id: string;
  title: string;
  sourceFileName: string;
  sourceFormat: SourceFormat;
  durationMs: number;
  sizeBytes: number;
  /** Path relative to the documents directory. */
  localSourceUri: string;
  /** ISO 8601. */
  createdAt: string;
  /** UUID of the current attempt to split the song, and the idempotency key of its upload. */
  attemptId: string;
  jobId: string | null;
  /** Epoch time at which the server accepted the upload. */
  jobStartTimeMs: number | null;
  status: SongStatus;
  /** 0 to 100, once for uploading and once for processing. */
  progress: number;
  /** The first progress of the running job, from which the remaining time is extrapolated. */
  firstProgressSample: ProgressSample | null;
  remainingMs: number | null;
  stage: SongStage | null;
  /** 1 for the next job; null unless the job is queued. */
  queuePosition: number | null;
  errorCode: string | null;
  bpm: number | null;
  beatOffsetMs: number | null;
  /** Tonic and mode, such as "Bb major". */
  key: string | null;
  /** Empty until the server has finished the job. */
  stems: Stem[];
  /** Mean level of each stem relative to the loudest, 0 to 1; null until ready. */
  stemLevels: Record<StemKind, number> | null;
}

export const MAX_TITLE_LENGTH = 120;

/** Counts code points, as the server does, so that an emoji is one character. */
export function countTitleCharacters(title: string): number {
  return Array.from(title.trim()).length;
}

/** Returns a message for the user, or null if title is valid. */
export function validateTitle(title: string): string | null {
  const characterCount = countTitleCharacters(title);
  if (characterCount === 0) {
    return 'Enter a title.';
  }
  return characterCount > MAX_TITLE_LENGTH
    ? `Use ${MAX_TITLE_LENGTH} characters or fewer.`
    : null;
}

export function isSongInProgress({ status }: Song): boolean {
  return ['pending', 'uploading', 'processing'].includes(status);
}
