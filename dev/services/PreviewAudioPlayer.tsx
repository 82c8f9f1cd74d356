import {
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type { OnLoadData } from 'react-native-video';
import type { AudioPlayerProps } from '../../services/AudioPlayer';
import { AudioMixer } from './audioMixer';

const songMixer = new AudioMixer();
/** Separate, because the start of the stems would cut the count-in's last click. */
const countInMixer = new AudioMixer();

/** An audio element with the props, events and methods of the phone's player. */
export function PreviewAudioPlayer({
  ref,
  source,
  paused,
  rate = 1,
  volume = 1,
  testID,
  onLoad,
  onError,
  onSeek,
  onEnd,
  onPlaybackStateChanged,
}: AudioPlayerProps): ReactElement {
  const mixer = testID === 'countIn-player' ? countInMixer : songMixer;
  const audioRef = useRef<HTMLAudioElement>(null!);
  const gainRef = useRef<GainNode>(null!);

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      audioRef.current.currentTime = seconds;
    },
    getCurrentPosition: async () => audioRef.current.currentTime,
  }));
  useLayoutEffect(() => {
    // An element can be connected only once, and hot reloading repeats effects.
    gainRef.current ??= mixer.connectElement(audioRef.current);
  }, [mixer]);
  useLayoutEffect(() => {
    audioRef.current.playbackRate = rate;
    gainRef.current.gain.value = volume;
  }, [rate, volume]);
  useLayoutEffect(() => {
    if (paused) {
      audioRef.current.pause();
    } else {
      mixer.startElement(audioRef.current);
    }
  }, [mixer, paused]);

  const reportState = (isPlaying: boolean): void =>
    onPlaybackStateChanged?.({ isPlaying, isSeeking: false });

  return (
    <audio
      ref={audioRef}
      data-testid={testID}
      src={(source as { uri: string }).uri}
      preload="auto"
      onLoadedData={({ currentTarget: { duration } }) =>
        onLoad?.({ duration } as OnLoadData)
      }
      onError={({ currentTarget: { error } }) =>
        onError?.({ error: { errorString: error?.message } })
      }
      onSeeked={({ currentTarget: { currentTime } }) =>
        onSeek?.({ currentTime, seekTime: currentTime })
      }
      onEnded={() => onEnd?.()}
      onPlaying={() => reportState(true)}
      onPause={() => reportState(false)}
    />
  );
}
