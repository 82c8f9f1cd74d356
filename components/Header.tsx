import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Fill, Row, Text } from '../theme/primitives';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A modal screen shows Close instead of Back. */
  isModal?: boolean;
  action?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isModal,
  action,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Container $gap={4}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        size={28}
        aria-label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Fill>
        <Line role="heading" $variant="headline">
          {title}
        </Line>
        {subtitle ? (
          <Line $variant="caption" $color="textSecondary">
            {subtitle}
          </Line>
        ) : null}
      </Fill>
      <ActionSlot>{action}</ActionSlot>
    </Container>
  );
}

const Container = styled(Row)`
  min-height: 52px;
  padding: 0 6px;
`;

const Line = styled(Text).attrs({
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})`
  text-align: center;
`;

const ActionSlot = styled.View`
  min-width: ${MIN_TOUCH_SIZE}px;
`;
