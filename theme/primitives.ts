import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { PANEL_RADIUS, SCREEN_MARGIN } from './metrics';
import type { ColorName } from './themes';
import { TEXT_VARIANTS, type TextVariant } from './typography';

interface TextProps {
  $variant?: TextVariant;
  $color?: ColorName;
  $centered?: boolean;
}

export const Text = styled.Text<TextProps>`
  font-family: ${({ $variant = 'body' }) => TEXT_VARIANTS[$variant].font};
  font-size: ${({ $variant = 'body' }) => TEXT_VARIANTS[$variant].size}px;
  line-height: ${({ $variant = 'body' }) =>
    TEXT_VARIANTS[$variant].lineHeight}px;
  color: ${({ theme, $color = 'textPrimary' }) => theme.colors[$color]};
  ${({ $centered }) => $centered && 'text-align: center;'}
`;

/** Text whose digits have equal widths, for times and values that change. */
export const NumericText = styled(Text)`
  font-variant: tabular-nums;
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
