import { useCallback, useEffect } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import type { Monitor } from '../services/Monitor';
import { getClockPositionMs } from './clock';
import type { PlaybackState } from './playbackState';

/** Returns the clock's position, updated on the UI thread on every frame while the clock runs. */
export function usePlayheadAnimation(
  state: Monitor<PlaybackState>,
): SharedValue<number> {
  const sharedClock = useSharedValue(state.getValue().clock);
  const playheadMs = useSharedValue(0);
  const updatePlayhead = useCallback(() => {
    'worklet';
    playheadMs.set(getClockPositionMs(sharedClock.get(), Date.now()));
  }, [playheadMs, sharedClock]);
  const frameCallback = useFrameCallback(updatePlayhead, false);

  useEffect(
    () =>
      state.subscribe(({ clock }) => {
        sharedClock.set(clock);
        playheadMs.set(getClockPositionMs(clock, Date.now()));
        frameCallback.setActive(clock.rate > 0);
      }),
    [frameCallback, playheadMs, sharedClock, state],
  );

  return playheadMs;
}
