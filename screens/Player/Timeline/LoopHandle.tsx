import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { createSliderProps } from '../../../components/sliderAccessibility';
import type { LoopEdge, LoopRange } from '../../../model/loop';
import type { Viewport } from '../../../model/viewport';
import { Text } from '../../../theme/primitives';
import type { Loop } from '../Loop/useLoop';
import { EDGE_LABELS, EDGE_LETTERS, formatPreciseTime } from '../playerText';
import { Marker } from './Marker';

const HANDLE_SIZE = 22;
const ACCESSIBILITY_STEP_MS = 1000;

export interface LoopRegionProps {
  loop: Loop;
  displayedRange: DerivedValue<LoopRange | null>;
  viewport: Viewport;
  width: number;
}

/** Draws one edge of the loop. useTimelineGesture handles its touches. */
export function LoopHandle({
  edge,
  loop,
  displayedRange,
  viewport,
  width,
}: LoopRegionProps & { edge: LoopEdge }): ReactElement {
  const storedMs = loop.range?.[edge] ?? 0;
  const edgeMs = useDerivedValue(
    () => displayedRange.get()?.[edge] ?? storedMs,
  );
  // The handles of a narrow loop move apart, so that neither covers the other.
  const offsetStyle = useAnimatedStyle(() => {
    const range = displayedRange.get();
    const loopMs = range ? range.endMs - range.startMs : 0;
    const overlap = HANDLE_SIZE - (loopMs / viewport.spanMs) * width;
    const direction = edge === 'startMs' ? -1 : 1;
    return {
      transform: [{ translateX: (direction * Math.max(overlap, 0)) / 2 }],
    };
  });

  return (
    <Marker
      timeMs={edgeMs}
      viewport={viewport}
      width={width}
      color={loop.isOn ? 'warning' : 'textSecondary'}
    >
      <Animated.View style={[styles.anchor, offsetStyle]}>
        <Circle
          $isOn={loop.isOn}
          {...createSliderProps({
            label: EDGE_LABELS[edge],
            max: loop.constraints.durationMs,
            value: storedMs,
            valueText: formatPreciseTime(storedMs),
            onStep: direction =>
              loop.stepEdge(edge, direction * ACCESSIBILITY_STEP_MS),
          })}
        >
          <Text
            $variant="captionStrong"
            $color={loop.isOn ? 'background' : 'textSecondary'}
            allowFontScaling={false}
          >
            {EDGE_LETTERS[edge]}
          </Text>
        </Circle>
      </Animated.View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: 0 },
});

const Circle = styled.View<{ $isOn: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${HANDLE_SIZE}px;
  height: ${HANDLE_SIZE}px;
  border: 1px solid
    ${({ theme, $isOn }) => theme.colors[$isOn ? 'warning' : 'textSecondary']};
  border-radius: ${HANDLE_SIZE / 2}px;
  background-color: ${({ theme, $isOn }) =>
    theme.colors[$isOn ? 'warning' : 'background']};
`;
