import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../theme/metrics';
import { Text } from '../theme/primitives';
import type { ColorName } from '../theme/themes';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonColors {
  content: ColorName;
  border?: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onAccent', border: 'accent', background: 'accent' },
  secondary: { content: 'textPrimary', border: 'border' },
  destructive: { content: 'error', border: 'error' },
  text: { content: 'accent' },
};

interface ButtonProps extends Partial<TouchableProps> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = VARIANT_COLORS[variant];
  return (
    <Container
      aria-label={label}
      {...touchableProps}
      $colors={colors}
      $isCompact={isCompact}
    >
      {icon && <Icon name={icon} size={20} color={colors.content} />}
      <Label
        $variant={isCompact ? 'bodyStrong' : 'headline'}
        $color={colors.content}
        $centered
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      >
        {label}
      </Label>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $colors: ButtonColors;
  $isCompact: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TOUCH_SIZE : 54)}px;
  padding: 4px ${({ $colors }) => ($colors.border ? 14 : 0)}px;
  border-radius: ${CONTROL_RADIUS}px;
  border-width: 1px;
  border-color: ${({ theme, $colors }) =>
    $colors.border ? theme.colors[$colors.border] : 'transparent'};
  background-color: ${({ theme, $colors }) =>
    $colors.background ? theme.colors[$colors.background] : 'transparent'};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
