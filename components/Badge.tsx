import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { NumericText } from '../theme/primitives';
import { COMPACT_FONT_SCALE } from '../theme/typography';

export type BadgeTone = 'accent' | 'warning' | 'error' | 'neutral';

export interface BadgeProps {
  label: string;
  tone: BadgeTone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <Container $tone={tone}>
      <NumericText
        $variant="captionStrong"
        $color={tone === 'neutral' ? 'textSecondary' : tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </NumericText>
    </Container>
  );
}

const Container = styled.View<{ $tone: BadgeTone }>`
  padding: 3px 8px;
  border-radius: 14px;
  background-color: ${({ theme, $tone }) =>
    theme.colors[
      $tone === 'neutral' ? 'surfaceRaised' : (`${$tone}Surface` as const)
    ]};
`;
