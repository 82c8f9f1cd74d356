import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  isError?: boolean;
}

/** A large icon in a circle, as the illustration of an EmptyState. */
export function IconBadge({
  icon,
  isError = false,
}: IconBadgeProps): ReactElement {
  return (
    <Circle $isError={isError}>
      <Icon name={icon} size={44} color={isError ? 'error' : 'textSecondary'} />
    </Circle>
  );
}

const Circle = styled.View<{ $isError: boolean }>`
  align-items: center;
  justify-content: center;
  width: 96px;
  height: 96px;
  border-radius: 48px;
  background-color: ${({ theme, $isError }) =>
    theme.colors[$isError ? 'errorSurface' : 'surfaceRaised']};
`;
