import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { RowLabel } from '../../../components/RowLabel';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { Text } from '../../../theme/primitives';
import { useMixSelector } from '../mixHooks';

interface TrainerLinkProps {
  songId: string;
  onPress: () => void;
}

export function TrainerLink({
  songId,
  onPress,
}: TrainerLinkProps): ReactElement {
  const isOn = useMixSelector(songId, mix => mix.speedTrainerOn);
  const stateText = isOn ? 'On' : 'Off';
  return (
    <Container aria-label={`Speed trainer: ${stateText}`} onPress={onPress}>
      <RowLabel
        label="Speed trainer"
        description="Start slow and speed up as you repeat"
      />
      <Text $variant="label" $color={isOn ? 'accent' : 'textSecondary'}>
        {stateText}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
