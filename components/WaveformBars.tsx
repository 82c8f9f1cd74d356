import { memo, type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { calculateBarLevels } from '../model/waveforms';
import type { ColorName } from '../theme/themes';

const BAR_WIDTH = 2;
const BAR_STEP = 4;
/** Bars are scaled to the loudest one, but near-silence is not amplified to full height. */
const MIN_REFERENCE_LEVEL = 0.08;

interface WaveformBarsProps {
  peaks: Uint8Array;
  width: number;
  height: number;
  color: ColorName;
}

function createBarsPath(
  peaks: Uint8Array,
  width: number,
  height: number,
): string {
  const levels = calculateBarLevels(peaks, Math.floor(width / BAR_STEP));
  const referenceLevel = Math.max(MIN_REFERENCE_LEVEL, ...levels);
  return levels
    .map((level, index) => {
      const x = ((index + 0.5) * width) / levels.length;
      const length = Math.max(
        (level / referenceLevel) * (height - BAR_WIDTH),
        0.1,
      );
      return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(
        1,
      )}v${length.toFixed(1)}`;
    })
    .join('');
}

function WaveformBarsView({
  peaks,
  width,
  height,
  color,
}: WaveformBarsProps): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(
    () => createBarsPath(peaks, width, height),
    [peaks, width, height],
  );
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={path}
        stroke={colors[color]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export const WaveformBars = memo(WaveformBarsView);
