import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { calculateLogoBars, LOGO_LEVELS } from '../model/logo';
import type { StemKind } from '../model/stem';

interface LogoProps {
  size: number;
  /** Bar heights, from 0 to 1. */
  levels?: Record<StemKind, number>;
  isInactive?: boolean;
}

export function Logo({
  size,
  levels = LOGO_LEVELS,
  isInactive,
}: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size}>
      {calculateLogoBars(size, levels).map(({ kind, ...bar }) => (
        <Rect
          key={kind}
          {...bar}
          rx={bar.width / 2}
          fill={colors[isInactive ? 'inactive' : kind]}
        />
      ))}
    </Svg>
  );
}
