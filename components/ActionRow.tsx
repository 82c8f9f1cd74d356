import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionRowProps extends Partial<TouchableProps> {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  onPress: () => void;
  /** Content at the end of the row. */
  children?: ReactNode;
}

/** A list row that is one control. */
export function ActionRow({
  label,
  description,
  icon,
  iconColor = 'textSecondary',
  children,
  ...touchableProps
}: ActionRowProps): ReactElement {
  return (
    <Container aria-label={label} {...touchableProps}>
      {icon && <Icon name={icon} color={iconColor} />}
      <RowLabel label={label} description={description} />
      {children}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
