import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { RowLabel } from '../../components/RowLabel';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Row } from '../../theme/primitives';

export interface ItemRowProps {
  icon: ReactNode;
  label: string;
  description?: string;
  /** An unavailable item has no checkbox, and its description gives the reason. */
  isAvailable?: boolean;
  isSelected: boolean;
  disabled: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ItemRow({
  icon,
  label,
  description,
  isAvailable = true,
  isSelected,
  disabled,
  onChange,
}: ItemRowProps): ReactElement {
  if (!isAvailable) {
    return (
      <Content accessible>
        {icon}
        <RowLabel label={label} description={description} />
      </Content>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!isSelected)}
    >
      <Content>
        {icon}
        <RowLabel label={label} description={description} />
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      </Content>
    </Touchable>
  );
}

const Content = styled(Row)`
  gap: 12px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 7px 16px;
`;
