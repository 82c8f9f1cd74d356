import { useEffect, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Transport } from '../playback/PlaybackEngine';
import type { PlaybackState } from '../playback/playbackState';
import { usePlayback } from './PlaybackContext';

/** Loads a song, and releases it when the caller unmounts. */
export function useOpenSong(songId: string): void {
  const { engine } = usePlayback();
  useEffect(() => {
    engine.openSong(songId);
    return () => engine.closeSong(songId);
  }, [engine, songId]);
}

export function useTransport(): Transport {
  return usePlayback().engine.transport;
}

/** selectValue must return a primitive or an object that already exists. */
export function usePlaybackState<Value>(
  selectValue: (state: PlaybackState) => Value,
): Value {
  const { state } = usePlayback().engine;
  return useSyncExternalStore(state.subscribe, () =>
    selectValue(state.getValue()),
  );
}

/** Returns the position, which advances on the UI thread. Callers only read it. */
export function usePlayheadMs(): SharedValue<number> {
  return usePlayback().playheadMs;
}

/**
 * Renders the caller only when the value that selectValue derives from the position changes.
 * That value must be a primitive or an object that already exists.
 */
export function usePositionSelector<Value>(
  selectValue: (positionMs: number) => Value,
): Value {
  const { positionMs } = usePlayback().engine;
  return useSyncExternalStore(positionMs.subscribe, () =>
    selectValue(positionMs.getValue()),
  );
}
