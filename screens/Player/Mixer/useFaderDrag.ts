import { useEffect, useState } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '../../../model/clamp';
import { MAX_VOLUME } from '../../../model/mix';

interface FaderDrag {
  gesture: PanGesture;
  displayedVolume: SharedValue<number>;
  isDragging: boolean;
}

/** Changes volume by the distance dragged, so that touching a fader never makes it jump. */
export function useFaderDrag(
  volume: number,
  trackWidth: number,
  onChange: (volume: number) => void,
): FaderDrag {
  const [isDragging, setIsDragging] = useState(false);
  const displayedVolume = useSharedValue(volume);

  const gesture = usePanGesture({
    // A movement that starts vertically is left to the mixer's scroll view.
    activeOffsetX: [-6, 6],
    failOffsetY: [-8, 8],
    onActivate: () => {
      displayedVolume.set(volume);
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: event => {
      const previousVolume = displayedVolume.get();
      const draggedVolume = clampValue(
        previousVolume + (event.changeX / trackWidth) * MAX_VOLUME,
        0,
        MAX_VOLUME,
      );
      displayedVolume.set(draggedVolume);
      if (Math.round(draggedVolume) !== Math.round(previousVolume)) {
        scheduleOnRN(onChange, Math.round(draggedVolume));
      }
    },
    onDeactivate: () => {
      scheduleOnRN(setIsDragging, false);
    },
  });

  useEffect(() => {
    if (!isDragging) {
      displayedVolume.set(withTiming(volume, { duration: 150 }));
    }
  }, [displayedVolume, isDragging, volume]);

  return { gesture, displayedVolume, isDragging };
}
