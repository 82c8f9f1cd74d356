import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { PlayButton } from '../../../components/PlayButton';
import { useTransport } from '../../../contexts/playbackHooks';
import { SKIP_MS } from '../../../model/mix';
import type { Song } from '../../../model/song';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { Row } from '../../../theme/primitives';
import { LoopEdgeButton } from './LoopEdgeButton';
import { SpeedControl } from './SpeedControl';
import { Tools } from './Tools';

const MIN_BOTTOM_PADDING = 8;

interface ControlPanelProps {
  song: Song;
  isCompact: boolean;
}

/** The speed, the tools and the transport. It extends under the home indicator. */
export function ControlPanel({
  song,
  isCompact,
}: ControlPanelProps): ReactElement {
  const transport = useTransport();
  const { bottom } = useSafeAreaInsets();
  return (
    <Container style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}>
      <SpeedControl songId={song.id} />
      <Tools song={song} />
      <Transport>
        <LoopEdgeButton song={song} edge="startMs" />
        <IconButton
          aria-label="Back 5 seconds"
          icon="rewind-5"
          size={32}
          onPress={() => transport.skip(-SKIP_MS)}
        />
        <PlayButton size={isCompact ? 52 : 68} />
        <IconButton
          aria-label="Forward 5 seconds"
          icon="fast-forward-5"
          size={32}
          onPress={() => transport.skip(SKIP_MS)}
        />
        <LoopEdgeButton song={song} edge="endMs" />
      </Transport>
    </Container>
  );
}

const Container = styled.View`
  padding: 2px ${SCREEN_MARGIN}px 0;
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Transport = styled(Row)`
  justify-content: space-between;
  margin-top: 10px;
`;
