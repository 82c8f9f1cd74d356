import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Scrubber } from '../../../components/scrubbing/useScrubber';
import { type LoopRange, moveLoopEdge } from '../../../model/loop';
import { type DragTarget, findDragTarget } from '../../../model/timelineDrag';
import {
  convertRatioToTime,
  createViewport,
  type Viewport,
} from '../../../model/viewport';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../theme/metrics';
import type { Loop } from '../Loop/useLoop';

interface TimelineGestureOptions {
  /** Width of the plot. The gesture's view is wider by SCREEN_MARGIN on each side. */
  width: number;
  /** Height of the gesture's view, at whose lower end the loop handles are. */
  height: number;
  viewport: Viewport;
  onViewportChange: (viewport: Viewport) => void;
  scrubber: Scrubber;
  loop: Loop;
  /** Receives the loop while one of its handles is dragged. */
  displayedRange: SharedValue<LoopRange | null>;
  /** Receives the target of the current drag; null outside a drag. */
  dragTarget: SharedValue<DragTarget | null>;
}

/** A tap seeks, a pinch zooms, and a drag moves a loop handle, the playhead or the viewport. */
export function useTimelineGesture({
  width,
  height,
  viewport,
  onViewportChange,
  scrubber: { scrubMs, displayedMs, commitScrub },
  loop: { range, constraints, setRange },
  displayedRange,
  dragTarget,
}: TimelineGestureOptions): ComposedGesture {
  const { durationMs } = constraints;
  const origin = useSharedValue({ timeMs: 0, y: 0, spanMs: 0 });

  const getRatio = (x: number): number => {
    'worklet';
    return (x - SCREEN_MARGIN) / width;
  };
  const getTimeMs = (x: number): number => {
    'worklet';
    return convertRatioToTime(viewport, getRatio(x));
  };
  const setOrigin = (x: number, y: number): void => {
    'worklet';
    origin.set({ timeMs: getTimeMs(x), y, spanMs: viewport.spanMs });
  };
  /** Keeps the time at which the gesture began under x. */
  const moveViewport = (x: number, scale: number): void => {
    'worklet';
    const { timeMs, spanMs } = origin.get();
    const anchor = { timeMs, ratio: getRatio(x) };
    scheduleOnRN(
      onViewportChange,
      createViewport(anchor, spanMs / scale, durationMs),
    );
  };

  const panGesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-6, 6],
    onBegin: event => {
      setOrigin(event.x, event.y);
    },
    onActivate: () => {
      const { timeMs, y } = origin.get();
      dragTarget.set(
        findDragTarget({
          timeMs,
          toleranceMs: (MIN_TOUCH_SIZE / 2 / width) * viewport.spanMs,
          positionMs: displayedMs.get(),
          loopRange: range,
          isInHandleRow: y > height - MIN_TOUCH_SIZE,
          isZoomed: viewport.spanMs < durationMs,
        }),
      );
    },
    onUpdate: event => {
      const target = dragTarget.get();
      if (target === 'viewport') {
        moveViewport(event.x, 1);
      } else if (target === 'playhead') {
        scrubMs.set(getTimeMs(event.x));
      } else if (target && range) {
        const deltaMs = getTimeMs(event.x) - origin.get().timeMs;
        displayedRange.set(
          moveLoopEdge(range, target, range[target] + deltaMs, constraints),
        );
      }
    },
    onDeactivate: event => {
      const target = dragTarget.get();
      const draggedRange = displayedRange.get();
      dragTarget.set(null);
      if (event.canceled) {
        scrubMs.set(null);
        displayedRange.set(range);
      } else if (target === 'playhead') {
        scheduleOnRN(commitScrub, getTimeMs(event.x));
      } else if (target !== 'viewport' && draggedRange) {
        scheduleOnRN(setRange, draggedRange);
      }
    },
  });
  const pinchGesture = usePinchGesture({
    onActivate: event => {
      setOrigin(event.focalX, event.focalY);
    },
    onUpdate: event => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers === 2) {
        moveViewport(event.focalX, event.scale);
      }
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: 12,
    onActivate: event => {
      scheduleOnRN(commitScrub, getTimeMs(event.x));
    },
  });

  return useCompetingGestures(pinchGesture, panGesture, tapGesture);
}
