import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { Fill, Panel, Text } from '../../theme/primitives';

interface FileCardProps {
  fileName: string;
  details: string;
  action: ReactNode;
}

export function FileCard({
  fileName,
  details,
  action,
}: FileCardProps): ReactElement {
  return (
    <Container $gap={12}>
      <IconTile>
        <Icon name="file-music-outline" size={26} color="accent" />
      </IconTile>
      <Fill $gap={2}>
        <Text $variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text $variant="detail" $color="textSecondary">
          {details}
        </Text>
      </Fill>
      {action}
    </Container>
  );
}

const Container = styled(Panel)`
  flex-direction: row;
  align-items: center;
  padding: 12px 16px 12px 12px;
`;

const IconTile = styled.View`
  padding: 12px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
