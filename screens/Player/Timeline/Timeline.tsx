import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { PositionSlider } from '../../../components/scrubbing/PositionSlider';
import { PositionText } from '../../../components/scrubbing/PositionText';
import { ProgressWaveform } from '../../../components/scrubbing/ProgressWaveform';
import { useScrubber } from '../../../components/scrubbing/useScrubber';
import { useLayoutWidth } from '../../../components/useLayoutWidth';
import { formatTime } from '../../../model/format';
import type { Song } from '../../../model/song';
import type { DragTarget } from '../../../model/timelineDrag';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { Row } from '../../../theme/primitives';
import { CompactText } from '../CompactText';
import { useLoop } from '../Loop/useLoop';
import { formatPreciseTime } from '../playerText';
import { BeatTicks } from './BeatTicks';
import { LoopRegion } from './LoopRegion';
import { Marker } from './Marker';
import { type PlotKind, PlotSwitch } from './PlotSwitch';
import { Spectrogram } from './Spectrogram';
import { useTimelineGesture } from './useTimelineGesture';
import { useViewport } from './useViewport';
import { ViewportIndicator } from './ViewportIndicator';
import { ZoomButtons } from './ZoomButtons';

const TOP_PADDING = 8;
/** Keeps a touch just below a loop handle from reaching the toolbar. */
const BOTTOM_PADDING = 12;

interface TimelineProps {
  song: Song;
  /** Height of the waveform or spectrogram. */
  height: number;
}

export function Timeline({ song, height }: TimelineProps): ReactElement {
  const { durationMs } = song;
  const [width, handleLayout] = useLayoutWidth();
  const [plotKind, setPlotKind] = useState<PlotKind>('waveform');
  const scrubber = useScrubber();
  const { scrubMs, displayedMs } = scrubber;
  const loop = useLoop(song);
  const displayedRange = useSharedValue(loop.range);
  const dragTarget = useSharedValue<DragTarget | null>(null);
  const [viewport, setViewport] = useViewport(durationMs, dragTarget);
  const scale = { viewport, width };
  const gesture = useTimelineGesture({
    ...scale,
    height: TOP_PADDING + height + BOTTOM_PADDING,
    onViewportChange: setViewport,
    scrubber,
    loop,
    displayedRange,
    dragTarget,
  });
  const draggedMs = useDerivedValue(() => {
    const target = dragTarget.get();
    const range = displayedRange.get();
    return range && (target === 'startMs' || target === 'endMs')
      ? range[target]
      : scrubMs.get();
  });

  useEffect(() => {
    displayedRange.set(loop.range);
  }, [displayedRange, loop.range]);

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <TouchArea collapsable={false}>
          <View style={{ height }} onLayout={handleLayout}>
            {plotKind === 'waveform' ? (
              <ProgressWaveform
                {...scale}
                songId={song.id}
                positionMs={displayedMs}
                height={height}
              />
            ) : (
              <Spectrogram {...scale} song={song} height={height} />
            )}
            {viewport.spanMs < durationMs && (
              <ViewportIndicator {...scale} durationMs={durationMs} />
            )}
            <BeatTicks
              {...scale}
              beatTimesMs={loop.beatTimesMs}
              downbeatTimesMs={loop.downbeatTimesMs}
            />
            <PositionSlider durationMs={durationMs} />
            <Marker
              {...scale}
              timeMs={displayedMs}
              color={plotKind === 'waveform' ? 'textPrimary' : 'thumb'}
            >
              <PlayheadCap />
            </Marker>
            {loop.range && (
              <LoopRegion
                {...scale}
                loop={loop}
                displayedRange={displayedRange}
              />
            )}
          </View>
        </TouchArea>
      </GestureDetector>
      <Toolbar>
        <Times $gap={6}>
          <PositionText
            draggedMs={draggedMs}
            formatDraggedTime={formatPreciseTime}
          />
          <CompactText $variant="detail" $color="textSecondary">
            / {formatTime(durationMs)}
          </CompactText>
        </Times>
        <ZoomButtons
          viewport={viewport}
          durationMs={durationMs}
          onChange={setViewport}
        />
        <PlotSwitch value={plotKind} onChange={setPlotKind} />
      </Toolbar>
    </View>
  );
}

const TouchArea = styled.View`
  padding: ${TOP_PADDING}px ${SCREEN_MARGIN}px ${BOTTOM_PADDING}px;
`;

const PlayheadCap = styled.View`
  top: -2px;
  width: 7px;
  height: 7px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;

const Toolbar = styled(Row)`
  padding: 0 ${SCREEN_MARGIN}px;
`;

const Times = styled(Row)`
  flex: 1;
  align-items: baseline;
`;
