import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { Fill, Row, Text } from '../../theme/primitives';
import { LoopBadge } from './LoopBadge';

interface LoopPromptProps {
  hasFirstChord: boolean;
  onCancel: () => void;
}

export function LoopPrompt({
  hasFirstChord,
  onCancel,
}: LoopPromptProps): ReactElement {
  const prompt = `Tap the loop's ${hasFirstChord ? 'last' : 'first'} chord`;
  useAnnouncement(prompt);
  return (
    <Container $gap={10}>
      <LoopBadge letter={hasFirstChord ? 'B' : 'A'} />
      <Fill>
        <Text $variant="bodyStrong" $color="warning">
          {prompt}
        </Text>
      </Fill>
      <IconButton
        icon="close"
        size={20}
        color="warning"
        aria-label="Cancel loop"
        onPress={onCancel}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding-left: 16px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;
