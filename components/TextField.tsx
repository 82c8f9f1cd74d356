import { type ReactElement, useState } from 'react';
import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { CONTROL_RADIUS } from '../theme/metrics';
import { NumericText, Row, Text, TextInput } from '../theme/primitives';
import type { ColorName } from '../theme/themes';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Section } from './Section';
import { useAnnouncement } from './useAnnouncement';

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
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'border';
  useAnnouncement(error);
  return (
    <Section label={label}>
      <Outline $gap={8} $color={error ? 'error' : validBorderColor}>
        <Input
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {suffix ? (
          <NumericText
            $variant="detail"
            $color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {suffix}
          </NumericText>
        ) : null}
      </Outline>
      {error ? (
        <Text role="alert" $variant="detail" $color="error">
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

const Input = styled(TextInput)`
  min-height: 52px;
  font-size: 17px;
`;
