import CommunitySlider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { quantizeValue, stepValue, type ValueRange } from '../model/valueRange';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Fill, NumericText, Row } from '../theme/primitives';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { createSliderProps } from './sliderAccessibility';
import { Touchable } from './Touchable';

interface SliderProps {
  'aria-label': string;
  range: ValueRange;
  value: number;
  /** The value that a tap on the value's text restores. */
  defaultValue: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Calls onChange during a drag too, not only on release. */
  isContinuous?: boolean;
  disabled?: boolean;
}

/** A slider with its value beside it. */
export function Slider({
  'aria-label': label,
  range,
  value,
  defaultValue,
  formatValue,
  onChange,
  isContinuous = false,
  disabled = false,
}: SliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const displayedValue = draggedValue ?? value;
  const thumbColor = isDark ? colors.thumb : colors.accent;

  function handleDrag(nativeValue: number): void {
    const newValue = quantizeValue(nativeValue, range);
    // A value event outside a drag must not start one, because no release would end it.
    setDraggedValue(current => (current === null ? null : newValue));
    if (isContinuous) {
      onChange(newValue);
    }
  }

  function handleRelease(nativeValue: number): void {
    setDraggedValue(null);
    onChange(quantizeValue(nativeValue, range));
  }

  return (
    <Row $gap={4}>
      <Fill
        {...createSliderProps({
          ...range,
          label,
          value,
          valueText: formatValue(value),
          disabled,
          onStep: direction => onChange(stepValue(value, direction, range)),
        })}
      >
        {/* The native slider reports no release after a screen reader's adjustment. */}
        <View aria-hidden>
          <Track
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            value={value}
            disabled={disabled}
            minimumTrackTintColor={disabled ? colors.inactive : colors.accent}
            maximumTrackTintColor={colors.border}
            thumbTintColor={disabled ? colors.inactive : thumbColor}
            onSlidingStart={() => setDraggedValue(value)}
            onValueChange={handleDrag}
            onSlidingComplete={handleRelease}
          />
        </View>
      </Fill>
      <ResetButton
        aria-label={`Reset ${label.toLowerCase()}`}
        disabled={disabled}
        onPress={() => onChange(defaultValue)}
      >
        <NumericText
          $variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatValue(displayedValue)}
        </NumericText>
      </ResetButton>
    </Row>
  );
}

// The style applies to the library's wrapper. As a row, it stretches Android's slider to its height.
const Track = styled(CommunitySlider)`
  flex-direction: row;
  height: ${MIN_TOUCH_SIZE}px;
`;

const ResetButton = styled(Touchable)`
  align-items: flex-end;
  justify-content: center;
  min-width: 52px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
