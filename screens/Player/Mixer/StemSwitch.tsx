import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/themes';
import { CompactText } from '../CompactText';

interface StemSwitchProps extends TouchableProps {
  letter: string;
  /** The fill colour while the switch is on. */
  color: ColorName;
  isOn: boolean;
}

/** A stem's mute or solo button. */
export function StemSwitch({
  letter,
  color,
  isOn,
  ...touchableProps
}: StemSwitchProps): ReactElement {
  return (
    <Container
      {...touchableProps}
      role="switch"
      aria-checked={isOn}
      $fill={isOn ? color : null}
    >
      <CompactText
        $variant="label"
        $color={isOn ? 'background' : 'textSecondary'}
      >
        {letter}
      </CompactText>
    </Container>
  );
}

const Container = styled(Touchable)<{ $fill: ColorName | null }>`
  align-items: center;
  justify-content: center;
  width: ${MIN_TOUCH_SIZE}px;
  border: 1px solid ${({ theme, $fill }) => theme.colors[$fill ?? 'border']};
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $fill }) =>
    theme.colors[$fill ?? 'background']};
`;
