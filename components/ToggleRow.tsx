import type { ReactElement } from 'react';
import { Row } from '../theme/primitives';
import { RowLabel } from './RowLabel';
import { Toggle, type ToggleProps } from './Toggle';

interface ToggleRowProps extends Omit<ToggleProps, 'aria-label'> {
  label: string;
  description?: string;
}

export function ToggleRow({
  label,
  description,
  ...toggleProps
}: ToggleRowProps): ReactElement {
  return (
    <Row $gap={12}>
      <RowLabel label={label} description={description} />
      <Toggle aria-label={label} {...toggleProps} />
    </Row>
  );
}
