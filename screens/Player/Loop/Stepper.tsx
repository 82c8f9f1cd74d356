import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import type { StepDirection } from '../../../model/valueRange';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { Row } from '../../../theme/primitives';
import { CompactText } from '../CompactText';

interface StepperProps {
  label: string;
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: StepDirection) => void;
}

export function Stepper({
  label,
  valueText,
  canDecrease,
  canIncrease,
  onStep,
}: StepperProps): ReactElement {
  return (
    <Container>
      <IconButton
        aria-label={`Decrease ${label.toLowerCase()}`}
        icon="minus"
        size={20}
        accessibilityValue={{ text: valueText }}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <Value $variant="bodyStrong" $centered>
        {valueText}
      </Value>
      <IconButton
        aria-label={`Increase ${label.toLowerCase()}`}
        icon="plus"
        size={20}
        accessibilityValue={{ text: valueText }}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Value = styled(CompactText)`
  min-width: 52px;
`;
