import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { usePlaybackState, useTransport } from '../contexts/playbackHooks';
import { selectIsPlaying } from '../playback/playbackState';
import { NumericText } from '../theme/primitives';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Plays or pauses the open song, and shows the beat during a count-in. */
export function PlayButton({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const transport = useTransport();
  const status = usePlaybackState(state => state.status);
  const isPlaying = usePlaybackState(selectIsPlaying);
  const countInBeat = usePlaybackState(state => state.countInBeat);

  if (status === 'loading') {
    return (
      <Circle aria-label="Loading" aria-busy disabled $size={size}>
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      </Circle>
    );
  }
  return (
    <Circle
      aria-label={isPlaying ? 'Pause' : 'Play'}
      disabled={status === 'failed'}
      onPress={() => (isPlaying ? transport.pause() : transport.play())}
      $size={size}
    >
      {status === 'countingIn' && countInBeat !== null ? (
        <NumericText
          $variant="largeTitle"
          $color="onAccent"
          allowFontScaling={false}
        >
          {countInBeat}
        </NumericText>
      ) : (
        <Icon
          name={isPlaying ? 'pause' : 'play'}
          size={Math.round(size * 0.56)}
          color="onAccent"
        />
      )}
    </Circle>
  );
}

const Circle = styled(Touchable)<{ $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
