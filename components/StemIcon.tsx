import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { StemKind } from '../model/stem';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';

const ICON_NAMES: Record<Exclude<StemKind, 'drums'>, IconName> = {
  vocals: 'microphone-variant',
  bass: 'music-clef-bass',
  guitar: 'guitar-acoustic',
  piano: 'piano',
  other: 'waveform',
};

interface StemIconProps {
  kind: StemKind;
  size?: number;
  color?: ColorName;
}

export function StemIcon({
  kind,
  size = 24,
  color = kind,
}: StemIconProps): ReactElement {
  const { colors } = useTheme();
  if (kind !== 'drums') {
    return <Icon name={ICON_NAMES[kind]} size={size} color={color} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
      >
        <Ellipse cx={12} cy={11} rx={8.5} ry={3} />
        <Path d="M3.5 11v7c0 1.7 3.8 3 8.5 3s8.5-1.3 8.5-3v-7M8.5 14v6.5M15.5 14v6.5M5 2.5l5 5.3M19 2.5l-5 5.3" />
      </G>
    </Svg>
  );
}
