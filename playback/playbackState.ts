import type { StemKind } from '../model/stem';
import { createStoppedClock, type PlaybackClock } from './clock';

export type PlaybackStatus =
  | 'loading'
  | 'paused'
  | 'countingIn'
  | 'playing'
  | 'failed';

export type MetronomeStatus = 'off' | 'loading' | 'on' | 'failed';

export interface PlaybackState {
  status: PlaybackStatus;
  /** The stems that are missing or unreadable. */
  failedStems: StemKind[];
  /** Stays "failed" until the metronome is switched on again. */
  metronomeStatus: MetronomeStatus;
  /** 1-based beat of the bar; null except from the count-in's first click to its end. */
  countInBeat: number | null;
  /** 1-based loop repetition at the speed trainer's current speed. */
  trainerRepetition: number;
  clock: PlaybackClock;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'loading',
  failedStems: [],
  metronomeStatus: 'off',
  countInBeat: null,
  trainerRepetition: 1,
  clock: createStoppedClock(0),
};

export function selectIsPlaying({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'countingIn';
}
