import type { ReactElement } from 'react';
import { Fill, Text } from '../theme/primitives';

interface RowLabelProps {
  label: string;
  description?: string;
}

/** The text of a list row. It takes the width that the row's controls leave. */
export function RowLabel({ label, description }: RowLabelProps): ReactElement {
  return (
    <Fill>
      <Text $variant="bodyStrong">{label}</Text>
      {description ? (
        <Text $variant="detail" $color="textSecondary">
          {description}
        </Text>
      ) : null}
    </Fill>
  );
}
