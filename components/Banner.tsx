import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { PANEL_RADIUS } from '../theme/metrics';
import { Fill, Row, Text } from '../theme/primitives';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type BannerTone = 'accent' | 'warning' | 'error';

interface BannerProps {
  tone: BannerTone;
  icon: IconName;
  title: string;
  message?: string;
}

export function Banner({
  tone,
  icon,
  title,
  message,
}: BannerProps): ReactElement {
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Container accessible role="alert" $gap={12} $tone={tone}>
      <Icon name={icon} color={tone} />
      <Fill $gap={2}>
        <Text $variant="bodyStrong" $color={tone}>
          {title}
        </Text>
        {message ? <Text $variant="detail">{message}</Text> : null}
      </Fill>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: BannerTone }>`
  padding: 12px 14px;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Surface`]};
`;
