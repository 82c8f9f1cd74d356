import type { Stem, StemKind } from './stem';

export type SourceFormat = 'mp3' | 'wav' | 'm4a' | 'aiff';

export type SongStatus =
  | 'pending'
  | 'uploading'
  | 'processing'
  | 'ready'
  | 'failed'
  | 'cancelled';

export type SongStage = 'upload' | 'separation' | 'chords' | 'tempo';

export interface Song {
  id: string;
  title: string;
  sourceFileName: string;
  sourceFormat: SourceFormat;
  durationMs: number;
  sizeBytes: number;
  /** Path relative to the documents directory. */
  localSourceUri: string;
  jobId: string | null;
  status: SongStatus;
  /** 0 to 100. */
  progress: number;
  stage: SongStage | null;
  errorCode: string | null;
  /** ISO 8601. */
  createdAt: string;
  bpm: number | null;
  beatOffsetMs: number | null;
  /** Tonic and mode, such as "Bb major". */
  key: string | null;
  /** Empty until the server has finished the job. */
  stems: Stem[];
  /** Mean level of each stem relative to the loudest, 0 to 1; null until ready. */
  stemLevels: Record<StemKind, number> | null;
}
