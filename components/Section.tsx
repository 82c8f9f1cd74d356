import type { ReactElement, ReactNode } from 'react';
import { Column, Text } from '../theme/primitives';

interface SectionProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A group of controls with a label above and an optional hint below. */
export function Section({ label, hint, children }: SectionProps): ReactElement {
  return (
    <Column $gap={8}>
      <Text $variant="label" $color="textSecondary">
        {label}
      </Text>
      {children}
      {hint ? (
        <Text $variant="detail" $color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
