import type { ReactElement } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { formatTime } from '../model/format';
import { convertRatioToTime } from '../model/viewport';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Fill, NumericText, Row } from '../theme/primitives';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { PositionSlider } from './scrubbing/PositionSlider';
import { PositionText } from './scrubbing/PositionText';
import { ProgressWaveform } from './scrubbing/ProgressWaveform';
import { useScrubber } from './scrubbing/useScrubber';
import { useLayoutWidth } from './useLayoutWidth';

const WAVEFORM_HEIGHT = 30;

interface SeekBarProps {
  songId: string;
  durationMs: number;
}

/** The position, a small waveform that seeks by tap or drag, and the duration, in one row. */
export function SeekBar({ songId, durationMs }: SeekBarProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  const { scrubMs, displayedMs, commitScrub } = useScrubber();
  const viewport = { startMs: 0, spanMs: durationMs };

  const endScrub = (event: { x: number; canceled: boolean }): void => {
    'worklet';
    if (event.canceled) {
      scrubMs.set(null);
    } else {
      scheduleOnRN(commitScrub, convertRatioToTime(viewport, event.x / width));
    }
  };
  const panGesture = usePanGesture({
    onUpdate: event => {
      scrubMs.set(convertRatioToTime(viewport, event.x / width));
    },
    onDeactivate: endScrub,
  });
  const tapGesture = useTapGesture({ onDeactivate: endScrub });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <Container $gap={12}>
      <PositionText draggedMs={scrubMs} />
      <Fill onLayout={handleLayout}>
        <GestureDetector gesture={gesture}>
          <TouchArea collapsable={false}>
            <ProgressWaveform
              songId={songId}
              viewport={viewport}
              positionMs={displayedMs}
              width={width}
              height={WAVEFORM_HEIGHT}
            />
            <PositionSlider durationMs={durationMs} />
          </TouchArea>
        </GestureDetector>
      </Fill>
      <NumericText
        $variant="detail"
        $color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatTime(durationMs)}
      </NumericText>
    </Container>
  );
}

const Container = styled(Row)`
  flex: 1;
`;

const TouchArea = styled.View`
  justify-content: center;
  height: ${MIN_TOUCH_SIZE}px;
`;
