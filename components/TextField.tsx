import { type ReactElement, useState } from 'react';
import type { TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CONTROL_RADIUS } from '../theme/metrics';
import { NumericText, Row, Text } from '../theme/primitives';
import type { ColorName } from '../theme/themes';
import { FONTS } from '../theme/typography';
import { Section } from './Section';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** Text at the end of the field, such as a character count. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'border';
  return (
    <Section label={label}>
      <Outline $gap={8} $color={error ? 'error' : validBorderColor}>
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {suffix ? (
          <NumericText $variant="detail" $color="textSecondary">
            {suffix}
          </NumericText>
        ) : null}
      </Outline>
      {error ? (
        <Text role="alert" aria-live="polite" $variant="detail" $color="error">
          {error}
        </Text>
      ) : null}
    </Section>
  );
}

const Outline = styled(Row)<{ $color: ColorName }>`
  padding: 0 14px;
  border: 1px solid ${({ theme, $color }) => theme.colors[$color]};
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: 52px;
  padding: 0;
  font-family: ${FONTS.regular};
  font-size: 17px;
  color: ${({ theme }) => theme.colors.textPrimary};
`;
