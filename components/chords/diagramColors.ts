import type { ChordTiming } from '../../model/chords/timeline';
import type { Theme } from '../../theme/themes';

export interface DiagramColors {
  /** Finger dots and pressed keys. */
  mark: string;
  onMark: string;
  grid: string;
  nut: string;
  annotation: string;
  whiteKey: string;
  blackKey: string;
  keyOutline: string;
}

export function getDiagramColors(
  { colors, isDark }: Theme,
  timing: ChordTiming,
): DiagramColors {
  const textColor = colors[timing === 'past' ? 'textSecondary' : 'textPrimary'];
  // In the light theme, textPrimary would make a pressed black key look like any other.
  const neutralMark = isDark ? textColor : colors.textSecondary;
  const lightBlackKey = timing === 'past' ? colors.inactive : textColor;
  return {
    mark: timing === 'current' ? colors.accent : neutralMark,
    onMark: timing === 'current' ? colors.onAccent : colors.surface,
    grid: timing === 'past' ? colors.inactive : colors.textSecondary,
    nut: textColor,
    annotation: colors.textSecondary,
    whiteKey: isDark ? colors.inactive : colors.surface,
    blackKey: isDark ? colors.background : lightBlackKey,
    keyOutline: isDark ? colors.background : colors.inactive,
  };
}
