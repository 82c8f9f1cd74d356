import { Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { PANEL_RADIUS, SCREEN_MARGIN } from './metrics';
import type { ColorName } from './themes';
import {
  FONTS,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from './typography';

interface TextProps {
  $variant?: TextVariant;
  $color?: ColorName;
  $centered?: boolean;
}

/**
 * With adjustsFontSizeToFit the line height is the font's own. iOS shrinks text to 4 points when
 * a rounding error makes its frame lower than a fixed line height.
 */
export const Text = styled.Text.attrs<TextProps>(
  ({ maxFontSizeMultiplier = MAX_FONT_SCALE }) => ({ maxFontSizeMultiplier }),
)`
  font-family: ${({ $variant = 'body' }) => TEXT_VARIANTS[$variant].font};
  font-size: ${({ $variant = 'body' }) => TEXT_VARIANTS[$variant].size}px;
  color: ${({ theme, $color = 'textPrimary' }) => theme.colors[$color]};
  ${({ $variant = 'body', adjustsFontSizeToFit }) =>
    !adjustsFontSizeToFit &&
    `line-height: ${TEXT_VARIANTS[$variant].lineHeight}px;`}
  ${({ $centered }) => $centered && 'text-align: center;'}
`;

/** Text whose digits have equal widths, for times and values that change. */
export const NumericText = styled(Text)`
  font-variant: tabular-nums;
`;

/** A text input that takes the remaining width of its row. */
export const TextInput = styled.TextInput.attrs(
  ({ theme: { colors, isDark }, maxFontSizeMultiplier = MAX_FONT_SCALE }) => ({
    maxFontSizeMultiplier,
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS makes the highlight translucent. Android draws it in selectionColor itself.
    selectionColor: Platform.OS === 'android' ? colors.inactive : colors.accent,
  }),
)`
  flex: 1;
  min-width: 0;
  padding: 0;
  font-family: ${FONTS.regular};
  color: ${({ theme }) => theme.colors.textPrimary};
`;

export const Screen = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export const ScrollContent = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    gap: 12,
    padding: SCREEN_MARGIN,
    paddingTop: 8,
  },
})`
  flex: 1;
`;

export const Panel = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
  padding: 16px;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** A column that takes the remaining space of its parent. */
export const Fill = styled(Column)`
  flex: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
