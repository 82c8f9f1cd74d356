import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 28;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

export interface ToggleProps {
  'aria-label': string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  isOn,
  onChange,
  ...touchableProps
}: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Target
      {...touchableProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Track $isOn={isOn}>
        <Animated.View style={thumbStyle}>
          <Thumb />
        </Animated.View>
      </Track>
    </Target>
  );
}

const Target = styled(Touchable)`
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const Track = styled.View<{ $isOn: boolean }>`
  align-items: flex-start;
  width: ${TRACK_WIDTH}px;
  padding: ${THUMB_INSET}px;
  border-radius: ${THUMB_SIZE}px;
  background-color: ${({ theme, $isOn }) =>
    theme.colors[$isOn ? 'accent' : 'inactive']};
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${THUMB_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.thumb};
`;
