import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, ScrollContent, Text } from '../theme/primitives';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Actions shown below the message. */
  children?: ReactNode;
}

/** A centred explanation of an empty or failed screen. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollContent>
      <Container $gap={28}>
        <Illustration>{illustration}</Illustration>
        <Column $gap={8}>
          <Text role="heading" $variant="title" $centered>
            {title}
          </Text>
          <Text $color="textSecondary" $centered>
            {message}
          </Text>
        </Column>
        <Column $gap={12}>{children}</Column>
      </Container>
    </ScrollContent>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding: 0 20px 40px;
`;

const Illustration = styled.View`
  align-items: center;
`;
