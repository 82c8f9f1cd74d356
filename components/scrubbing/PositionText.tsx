import { type ReactElement, useState } from 'react';
import {
  type DerivedValue,
  useAnimatedReaction,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePositionSelector } from '../../contexts/playbackHooks';
import { formatTime } from '../../model/format';
import { NumericText } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface PositionTextProps {
  /** A time under the finger, which is shown instead of the playback position unless null. */
  draggedMs: DerivedValue<number | null>;
  formatDraggedTime?: (timeMs: number) => string;
}

export function PositionText({
  draggedMs,
  formatDraggedTime = formatTime,
}: PositionTextProps): ReactElement {
  const positionText = usePositionSelector(formatTime);
  const [previewMs, setPreviewMs] = useState<number | null>(null);

  useAnimatedReaction(
    () => draggedMs.get(),
    (timeMs, previousMs) => {
      if (timeMs !== previousMs) {
        scheduleOnRN(setPreviewMs, timeMs);
      }
    },
  );

  return (
    <NumericText
      $variant="bodyStrong"
      $color={previewMs === null ? 'textPrimary' : 'accent'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {previewMs === null ? positionText : formatDraggedTime(previewMs)}
    </NumericText>
  );
}
