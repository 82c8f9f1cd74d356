import type { ComponentType, Ref } from 'react';
import type { ReactVideoProps, VideoRef } from 'react-native-video';

export type AudioPlayerHandle = Pick<VideoRef, 'seek' | 'getCurrentPosition'>;

export interface AudioPlayerProps extends ReactVideoProps {
  ref?: Ref<AudioPlayerHandle>;
}

/** The part of react-native-video's component that playback uses. */
export type AudioPlayer = ComponentType<AudioPlayerProps>;
