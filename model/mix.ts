import { mapStemKinds, type StemKind } from './stem';
import type { ValueRange } from './valueRange';

export type MetronomeSubdivision = 'half' | 'beat' | 'double';
export type MetronomeTiming = 'steady' | 'follow';
export type CountInBarCount = 0 | 1 | 2;

export interface SavedLoop {
  id: string;
  name: string;
  startMs: number;
  endMs: number;
}

export interface SpeedTrainer {
  startSpeed: number;
  targetSpeed: number;
  /** Loop repetitions at each speed. */
  repetitionCount: number;
}

/** The Player's settings for one song. Volumes are percentages. */
export interface MixState {
  stemVolumes: Record<StemKind, number>;
  mutes: StemKind[];
  solo: StemKind | null;
  masterVolume: number;
  speed: number;
  positionMs: number;
  loopOn: boolean;
  /** loopStartMs equals loopEndMs until a loop has been set. */
  loopStartMs: number;
  loopEndMs: number;
  loopSnapOn: boolean;
  savedLoops: SavedLoop[];
  speedTrainerOn: boolean;
  speedTrainer: SpeedTrainer;
  metronomeOn: boolean;
  metronomeVolume: number;
  metronomeSubdivision: MetronomeSubdivision;
  /** null until the user chooses; the timing then depends on the song's beats. */
  metronomeTiming: MetronomeTiming | null;
  countInBarCount: CountInBarCount;
}

/** The fields of a mix that set the stems' levels relative to each other. */
export type StemBalance = Pick<MixState, 'stemVolumes' | 'mutes' | 'solo'>;

export const MAX_VOLUME = 100;
export const MAX_METRONOME_VOLUME = 125;
const MIN_SPEED = 0.5;
const MAX_SPEED = 1.5;
export const SPEED_STEP = 0.05;
export const SKIP_MS = 5000;

export const VOLUME_RANGE: ValueRange = { min: 0, max: MAX_VOLUME, step: 5 };
export const METRONOME_VOLUME_RANGE: ValueRange = {
  ...VOLUME_RANGE,
  max: MAX_METRONOME_VOLUME,
};
export const SPEED_RANGE: ValueRange = {
  min: MIN_SPEED,
  max: MAX_SPEED,
  step: SPEED_STEP,
};

export const DEFAULT_MIX: MixState = {
  stemVolumes: mapStemKinds(() => MAX_VOLUME),
  mutes: [],
  solo: null,
  masterVolume: MAX_VOLUME,
  speed: 1,
  positionMs: 0,
  loopOn: false,
  loopStartMs: 0,
  loopEndMs: 0,
  loopSnapOn: false,
  savedLoops: [],
  speedTrainerOn: false,
  speedTrainer: { startSpeed: 0.7, targetSpeed: 1, repetitionCount: 2 },
  metronomeOn: false,
  metronomeVolume: 100,
  metronomeSubdivision: 'beat',
  metronomeTiming: null,
  countInBarCount: 0,
};

export function isStemAudible(
  { solo, mutes }: Pick<MixState, 'solo' | 'mutes'>,
  kind: StemKind,
): boolean {
  return solo === null ? !mutes.includes(kind) : kind === solo;
}

export function getAudibleVolume(balance: StemBalance, kind: StemKind): number {
  return isStemAudible(balance, kind) ? balance.stemVolumes[kind] : 0;
}

/** Returns the linear gain of a stem, from 0 to 1, for playback and export. */
export function calculateStemGain(mix: MixState, kind: StemKind): number {
  const volume = getAudibleVolume(mix, kind);
  return (volume / MAX_VOLUME) * (mix.masterVolume / MAX_VOLUME);
}
