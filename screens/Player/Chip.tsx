import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { DenseText } from './CompactText';

type ChipTone = 'accent' | 'warning' | 'error';

export interface ChipAppearance {
  value: string;
  icon?: IconName;
  /** Highlights the chip. */
  tone?: ChipTone;
  isBusy?: boolean;
}

interface ChipProps extends ChipAppearance {
  label: string;
  /** The chip's share of its row's width. */
  flex?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

/** Shows the state of a tool and opens its sheet. */
export function Chip({
  label,
  value,
  icon,
  tone,
  isBusy,
  flex = 1,
  ...pressHandlers
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = tone ?? 'textPrimary';
  return (
    <Container
      aria-label={`${label}: ${value}`}
      {...pressHandlers}
      $flex={flex}
      $tone={tone}
    >
      <Row $gap={4}>
        {isBusy && <Spinner aria-hidden color={colors[color]} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <DenseText $variant="label" $color={color}>
          {value}
        </DenseText>
      </Row>
      <DenseText $variant="caption" $color="textSecondary">
        {label}
      </DenseText>
    </Container>
  );
}

const Container = styled(Touchable)<{ $flex: number; $tone?: ChipTone }>`
  flex: ${({ $flex }) => $flex};
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 4px 2px;
  border: 1px solid ${({ theme, $tone }) => theme.colors[$tone ?? 'border']};
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $tone }) =>
    theme.colors[$tone ? (`${$tone}Surface` as const) : 'surface']};
`;

const Spinner = styled(ActivityIndicator)`
  width: 14px;
  height: 14px;
  transform: scale(0.65);
`;
