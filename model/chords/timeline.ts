import type { LoopRange } from '../loop';
import type { TimedChord } from './corrections';

/** Where a chord lies relative to the playhead. */
export type ChordTiming = 'past' | 'current' | 'upcoming';

/** Where a chord lies relative to the loop. */
export interface LoopMarks {
  isInLoop: boolean;
  isLoopStart: boolean;
  isLoopEnd: boolean;
}

/** Returns the index of the first chord that starts after positionMs, or chords.length. */
export function findNextChordIndex(
  chords: TimedChord[],
  positionMs: number,
): number {
  let lowIndex = 0;
  let highIndex = chords.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (chords[middleIndex].startMs <= positionMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the index of the chord that sounds at positionMs, or -1. */
export function findChordIndex(
  chords: TimedChord[],
  positionMs: number,
): number {
  const index = findNextChordIndex(chords, positionMs) - 1;
  return index >= 0 && positionMs < chords[index].endMs ? index : -1;
}

export function getChordTiming(
  index: number,
  currentIndex: number,
  nextIndex: number,
): ChordTiming {
  if (index === currentIndex) {
    return 'current';
  }
  return index < nextIndex ? 'past' : 'upcoming';
}

/** Returns the passage from the earlier of two chords to the end of the later. */
export function spanChords(first: LoopRange, second: LoopRange): LoopRange {
  return {
    startMs: Math.min(first.startMs, second.startMs),
    endMs: Math.max(first.endMs, second.endMs),
  };
}

export function getLoopMarks(
  chord: TimedChord,
  range: LoopRange | null,
): LoopMarks {
  const isInLoop =
    range !== null &&
    chord.startMs < range.endMs &&
    chord.endMs > range.startMs;
  return {
    isInLoop,
    isLoopStart: isInLoop && chord.startMs <= range.startMs,
    isLoopEnd: isInLoop && chord.endMs >= range.endMs,
  };
}
