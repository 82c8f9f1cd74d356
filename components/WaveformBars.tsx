import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

const BAR_WIDTH = 2;
/** A bar of this length is drawn as a dot. */
const MIN_BAR_LENGTH = 0.1;

interface WaveformBarsProps {
  /** The height of each bar, from 0 to 1. */
  levels: number[];
  width: number;
  height: number;
  color: ColorName;
}

function WaveformBarsView({
  levels,
  width,
  height,
  color,
}: WaveformBarsProps): ReactElement {
  const { colors } = useTheme();
  const barPaths = levels.map((level, index) => {
    const length = Math.max(level * (height - BAR_WIDTH), MIN_BAR_LENGTH);
    const x = ((index + 0.5) * width) / levels.length;
    const y = (height - length) / 2;
    return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={barPaths.join('')}
          stroke={colors[color]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export const WaveformBars = memo(WaveformBarsView);
