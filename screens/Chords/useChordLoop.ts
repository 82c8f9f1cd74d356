import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { spanChords } from '../../model/chords/timeline';
import { getLoopRange, type LoopRange } from '../../model/loop';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mixChanged, selectMix, startLoop } from '../../store/mixesSlice';

export interface ChordLoop {
  /** While selecting, the first chosen chord; otherwise the loop, if it is on. */
  range: LoopRange | null;
  isSelecting: boolean;
  startSelection: (firstChord: LoopRange | null) => void;
  /** Returns the loop that the second chord starts, and null for the first. */
  selectChord: (chord: LoopRange) => LoopRange | null;
  cancelSelection: () => void;
  stopLoop: () => void;
}

/** Sets the song's loop from two chosen chords. */
export function useChordLoop(songId: string): ChordLoop {
  const dispatch = useAppDispatch();
  const activeRange = useAppSelector(state => {
    const mix = selectMix(state, songId);
    return mix.loopOn ? getLoopRange(mix) : null;
  }, shallowEqual);
  const [selection, setSelection] = useState<{
    firstChord: LoopRange | null;
  } | null>(null);

  const selectChord = useCallback(
    (chord: LoopRange) => {
      if (!selection?.firstChord) {
        setSelection({ firstChord: chord });
        return null;
      }
      const range = spanChords(selection.firstChord, chord);
      dispatch(startLoop(songId, range));
      setSelection(null);
      return range;
    },
    [dispatch, selection, songId],
  );

  return {
    range: selection ? selection.firstChord : activeRange,
    isSelecting: selection !== null,
    startSelection: firstChord => setSelection({ firstChord }),
    selectChord,
    cancelSelection: () => setSelection(null),
    stopLoop: () =>
      dispatch(
        mixChanged({
          songId,
          changes: { loopOn: false, speedTrainerOn: false },
        }),
      ),
  };
}
