import {
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type { OnLoadData } from 'react-native-video';
import type { AudioPlayerProps } from '../../services/AudioPlayer';

let audioContext: AudioContext | undefined;

/** Elements that play through one AudioContext start on the same render quantum. */
function connectToSharedOutput(audio: HTMLAudioElement): () => void {
  audioContext ??= new AudioContext();
  const source = audioContext.createMediaElementSource(audio);
  source.connect(audioContext.destination);
  return () => source.disconnect();
}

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
  const audioRef = useRef<HTMLAudioElement>(null!);

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      audioRef.current.currentTime = seconds;
    },
    getCurrentPosition: async () => audioRef.current.currentTime,
  }));
  useLayoutEffect(() => connectToSharedOutput(audioRef.current), []);
  useLayoutEffect(() => {
    audioRef.current.playbackRate = rate;
    audioRef.current.volume = volume;
  }, [rate, volume]);
  useLayoutEffect(() => {
    if (paused) {
      audioRef.current.pause();
    } else {
      // play() rejects if pause() is called before the element has started.
      audioRef.current.play().catch(() => {});
    }
  }, [paused]);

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
