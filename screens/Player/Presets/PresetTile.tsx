import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { DenseText } from '../CompactText';

export interface PresetTileProps extends TouchableProps {
  icon: ReactNode;
  title: string;
  description?: string;
  isSelected: boolean;
}

export function PresetTile({
  icon,
  title,
  description,
  isSelected,
  ...touchableProps
}: PresetTileProps): ReactElement {
  return (
    <Container
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      $isSelected={isSelected}
    >
      {icon}
      <Title $variant={description ? 'bodyStrong' : 'label'}>{title}</Title>
      {description ? (
        <DenseText $variant="caption" $color="textSecondary">
          {description}
        </DenseText>
      ) : null}
      {isSelected && (
        <CheckMark>
          <Icon name="check" size={14} color="accent" />
        </CheckMark>
      )}
    </Container>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  padding: 14px 2px 12px;
  border: 1px solid
    ${({ theme, $isSelected }) =>
      theme.colors[$isSelected ? 'accent' : 'surfaceRaised']};
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accentSurface' : 'surfaceRaised']};
`;

const Title = styled(DenseText)`
  margin-top: 6px;
`;

const CheckMark = styled.View`
  position: absolute;
  top: 4px;
  right: 4px;
`;
