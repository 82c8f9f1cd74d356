import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import {
  convertTimeToRatio,
  isTimeVisible,
  type Viewport,
} from '../../../model/viewport';

/** In a longer viewport, the beats are too close together to tell apart. */
const MAX_SPAN_MS = 30_000;
const BEAT_TICK_HEIGHT = 3;
const DOWNBEAT_TICK_HEIGHT = 7;

interface BeatTicksProps {
  beatTimesMs: number[];
  downbeatTimesMs: number[];
  viewport: Viewport;
  width: number;
}

/** A ruler of beats and bars below a zoomed timeline. */
export function BeatTicks({
  beatTimesMs,
  downbeatTimesMs,
  viewport,
  width,
}: BeatTicksProps): ReactElement | null {
  const { colors } = useTheme();
  if (viewport.spanMs > MAX_SPAN_MS) {
    return null;
  }

  function createTicksPath(timesMs: number[], height: number): string {
    return timesMs
      .filter(timeMs => isTimeVisible(viewport, timeMs))
      .map(timeMs => (convertTimeToRatio(viewport, timeMs) * width).toFixed(1))
      .map(x => `M${x} 0v${height}`)
      .join('');
  }

  return (
    <Container>
      <Svg aria-hidden width={width} height={DOWNBEAT_TICK_HEIGHT}>
        <Path
          d={
            createTicksPath(beatTimesMs, BEAT_TICK_HEIGHT) +
            createTicksPath(downbeatTimesMs, DOWNBEAT_TICK_HEIGHT)
          }
          stroke={colors.textSecondary}
        />
      </Svg>
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  bottom: ${-DOWNBEAT_TICK_HEIGHT - 3}px;
`;
