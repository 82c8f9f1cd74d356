import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { PlaybackEngine } from '../playback/PlaybackEngine';

export interface Playback {
  engine: PlaybackEngine;
  playheadMs: SharedValue<number>;
}

export const PlaybackContext = createContext<Playback | null>(null);

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (playback === null) {
    throw new Error('usePlayback requires a PlaybackProvider');
  }
  return playback;
}
