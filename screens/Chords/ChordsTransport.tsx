import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { PlayButton } from '../../components/PlayButton';
import { SeekBar } from '../../components/SeekBar';
import type { Song } from '../../model/song';
import { CONTROL_RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import type { ChordLoop } from './useChordLoop';

const VERTICAL_PADDING = 10;

interface ChordsTransportProps {
  song: Song;
  loop: ChordLoop;
}

export function ChordsTransport({
  song,
  loop,
}: ChordsTransportProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLoopOn = !loop.isSelecting && loop.range !== null;
  return (
    <Container
      $gap={12}
      style={{ paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING) }}
    >
      <PlayButton size={52} />
      <SeekBar songId={song.id} durationMs={song.durationMs} />
      <LoopButton
        icon="repeat"
        size={22}
        color={isLoopOn ? 'warning' : 'textPrimary'}
        aria-label={isLoopOn ? 'Turn loop off' : 'Loop between two chords'}
        disabled={loop.isSelecting}
        $isOn={isLoopOn}
        onPress={isLoopOn ? loop.stopLoop : () => loop.startSelection(null)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${VERTICAL_PADDING}px ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const LoopButton = styled(IconButton)<{ $isOn: boolean }>`
  border: 1px solid
    ${({ theme, $isOn }) => theme.colors[$isOn ? 'warning' : 'border']};
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $isOn }) =>
    theme.colors[$isOn ? 'warningSurface' : 'surface']};
`;
