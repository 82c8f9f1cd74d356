import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { MAX_VOLUME } from '../../../model/mix';
import type { ColorName } from '../../../theme/themes';

/** The width of the fill at volume 0, which keeps the thumb in view. */
const MIN_FILL_WIDTH = 12;

interface FaderLevelProps {
  volume: SharedValue<number>;
  /** null for a stem that makes no sound. */
  color: ColorName | null;
  trackWidth: number;
  /** The thumb fades within this distance of the left edge, where it would obscure text. */
  textWidth: number;
  children: ReactNode;
}

/** Draws a fader's fill below children, and its thumb above them. */
export function FaderLevel({
  volume,
  color,
  trackWidth,
  textWidth,
  children,
}: FaderLevelProps): ReactElement {
  const fillWidth = useDerivedValue(() =>
    interpolate(volume.get(), [0, MAX_VOLUME], [MIN_FILL_WIDTH, trackWidth]),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fillWidth.get() - trackWidth }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    opacity:
      fillWidth.get() > MIN_FILL_WIDTH && fillWidth.get() < textWidth ? 0.2 : 1,
    transform: [{ translateX: fillWidth.get() - trackWidth }],
  }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        {color ? <Tint $color={color} /> : <InactiveFill />}
      </Animated.View>
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, thumbStyle]}>
        <Thumb $color={color ? 'textPrimary' : 'textSecondary'} />
      </Animated.View>
    </>
  );
}

const Tint = styled.View<{ $color: ColorName }>`
  flex: 1;
  opacity: ${({ theme }) => (theme.isDark ? 0.22 : 0.16)};
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const InactiveFill = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Thumb = styled.View<{ $color: ColorName }>`
  position: absolute;
  top: 6px;
  right: 3px;
  bottom: 6px;
  width: 8px;
  border: 2px solid ${({ theme }) => theme.colors.surface};
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
