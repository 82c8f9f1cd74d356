import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from '../../theme/primitives';

/** The start (A) or end (B) of the loop, as on the Player's timeline. */
export function LoopBadge({ letter }: { letter: 'A' | 'B' }): ReactElement {
  return (
    <Circle aria-hidden>
      <Text
        $variant="captionStrong"
        $color="surface"
        $centered
        allowFontScaling={false}
      >
        {letter}
      </Text>
    </Circle>
  );
}

const Circle = styled.View`
  justify-content: center;
  width: 18px;
  height: 18px;
  border-radius: 9px;
  background-color: ${({ theme }) => theme.colors.warning};
`;
