import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlayheadMs } from '../../../contexts/playbackHooks';
import type { DragTarget } from '../../../model/timelineDrag';
import { followPlayhead, type Viewport } from '../../../model/viewport';

/** Holds the timeline's viewport, which follows the playhead except during a drag. */
export function useViewport(
  durationMs: number,
  dragTarget: SharedValue<DragTarget | null>,
): [Viewport, (viewport: Viewport) => void] {
  const playheadMs = usePlayheadMs();
  const [viewport, setViewport] = useState({ startMs: 0, spanMs: durationMs });

  useAnimatedReaction(
    () => playheadMs.get(),
    (positionMs, previousMs) => {
      if (previousMs === null || dragTarget.get() !== null) {
        return;
      }
      const next = followPlayhead(viewport, previousMs, positionMs, durationMs);
      if (next.startMs !== viewport.startMs) {
        scheduleOnRN(setViewport, next);
      }
    },
  );

  return [viewport, setViewport];
}
