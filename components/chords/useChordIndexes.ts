import { usePositionSelector } from '../../contexts/playbackHooks';
import type { TimedChord } from '../../model/chords/corrections';
import {
  findChordIndex,
  findNextChordIndex,
} from '../../model/chords/timeline';

/** Follows the playhead and renders only when a chord starts or ends. currentIndex is -1 in a gap. */
export function useChordIndexes(chords: TimedChord[]): {
  currentIndex: number;
  nextIndex: number;
} {
  return {
    currentIndex: usePositionSelector(positionMs =>
      findChordIndex(chords, positionMs),
    ),
    nextIndex: usePositionSelector(positionMs =>
      findNextChordIndex(chords, positionMs),
    ),
  };
}
