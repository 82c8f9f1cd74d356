import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { Monitor } from '../services/Monitor';
import { getClockPositionMs, type PlaybackClock } from './clock';
import type { PlaybackState } from './playbackState';

/** Longer than any song lasts at the lowest speed. */
const ANIMATION_DURATION_MS = 3_600_000;

function followClock(
  playheadMs: SharedValue<number>,
  clock: PlaybackClock,
): void {
  const positionMs = getClockPositionMs(clock, Date.now());
  playheadMs.set(positionMs);
  if (clock.rate > 0) {
    const delayMs = Math.max(clock.timestampMs - Date.now(), 0);
    const motion = withTiming(positionMs + ANIMATION_DURATION_MS * clock.rate, {
      duration: ANIMATION_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    playheadMs.set(withDelay(delayMs, motion, ReduceMotion.Never));
  }
}

/** Returns the clock's position, which the UI thread advances while the clock runs. */
export function usePlayheadAnimation(
  state: Monitor<PlaybackState>,
): SharedValue<number> {
  const playheadMs = useSharedValue(0);
  useEffect(() => {
    followClock(playheadMs, state.getValue().clock);
    return state.subscribe(({ clock }) => followClock(playheadMs, clock));
  }, [playheadMs, state]);
  return playheadMs;
}
