import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../theme/metrics';
import { Row, Text } from '../theme/primitives';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  'aria-label': string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  'aria-label': label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Segment
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          >
            <SegmentContent $gap={6} $isSelected={isSelected}>
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <Text
                $variant="label"
                $color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </SegmentContent>
          </Segment>
        );
      })}
    </Track>
  );
}

const SEGMENT_INSET = 3;

const Track = styled(Row)`
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Segment = styled(Touchable)`
  flex: 1;
  padding: ${SEGMENT_INSET}px;
`;

const SegmentContent = styled(Row)<{ $isSelected: boolean }>`
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE - 2 * SEGMENT_INSET}px;
  border-radius: ${CONTROL_RADIUS - SEGMENT_INSET}px;
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accent' : 'surfaceRaised']};
`;
