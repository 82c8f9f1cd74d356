import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  size,
  color,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Container {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
