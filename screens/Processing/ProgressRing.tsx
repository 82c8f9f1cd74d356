import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/themes';

const STROKE_WIDTH = 6;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  percent: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  size,
  percent,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const displayedPercent = useSharedValue(percent);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - displayedPercent.get() / 100),
  }));

  useEffect(() => {
    displayedPercent.set(withTiming(percent));
  }, [displayedPercent, percent]);

  return (
    <Container
      accessible
      role="progressbar"
      aria-label="Song progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        <AnimatedCircle
          {...circle}
          animatedProps={arcProps}
          stroke={colors[color]}
          strokeDasharray={circumference}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  align-self: center;
  justify-content: center;
`;
