import { shallowEqual } from 'react-redux';
import { usePlaybackState } from '../../contexts/playbackHooks';
import type { MixState } from '../../model/mix';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mixChanged, selectMix } from '../../store/mixesSlice';

/** Selects from the song's mix. The component renders only when the selection differs shallowly. */
export function useMixSelector<Selection>(
  songId: string,
  select: (mix: MixState) => Selection,
): Selection {
  return useAppSelector(
    state => select(selectMix(state, songId)),
    shallowEqual,
  );
}

export function useChangeMix(
  songId: string,
): (changes: Partial<MixState>) => void {
  const dispatch = useAppDispatch();
  return changes => dispatch(mixChanged({ songId, changes }));
}

/** Speed controls are unavailable while the metronome loads. */
export function useIsSpeedLocked(): boolean {
  return usePlaybackState(state => state.metronomeStatus === 'loading');
}
