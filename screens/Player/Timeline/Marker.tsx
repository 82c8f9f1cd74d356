import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { clampValue } from '../../../model/clamp';
import {
  convertTimeToRatio,
  isTimeVisible,
  type Viewport,
} from '../../../model/viewport';
import type { ColorName } from '../../../theme/themes';

interface MarkerProps {
  timeMs: DerivedValue<number>;
  viewport: Viewport;
  width: number;
  color: ColorName;
  children?: ReactNode;
}

/** A vertical line at timeMs, moved on the UI thread. children are centred on it. */
export function Marker({
  timeMs,
  viewport,
  width,
  color,
  children,
}: MarkerProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => {
    const ratio = convertTimeToRatio(viewport, timeMs.get());
    return {
      opacity: isTimeVisible(viewport, timeMs.get()) ? 1 : 0,
      transform: [{ translateX: clampValue(ratio, 0, 1) * width }],
    };
  });
  return (
    <Animated.View
      style={[styles.line, { backgroundColor: colors[color] }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -1,
    width: 2,
    alignItems: 'center',
    borderRadius: 1,
  },
});
