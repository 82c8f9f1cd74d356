import { memo, type ReactElement, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { calculateLogoBars, LOGO_LEVELS, type LogoBar } from '../../model/logo';
import type { StemKind } from '../../model/stem';
import { Row } from '../../theme/primitives';

/** The durations differ, so the bars never fall into step. */
const BAR_MOTIONS: Record<StemKind, { level: number; durationMs: number }> = {
  vocals: { level: 0.8, durationMs: 620 },
  drums: { level: 0.3, durationMs: 430 },
  bass: { level: 0.5, durationMs: 780 },
  guitar: { level: 1, durationMs: 540 },
  piano: { level: 0.36, durationMs: 690 },
  other: { level: 0.68, durationMs: 870 },
};

function AnimatedBar({
  bar,
  logoSize,
}: {
  bar: LogoBar;
  logoSize: number;
}): ReactElement {
  const { colors } = useTheme();
  const { level, durationMs } = BAR_MOTIONS[bar.kind];
  const startHeight = bar.height;
  const heightChange = level * logoSize - startHeight;
  const phase = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({
    height: startHeight + phase.get() * heightChange,
  }));

  useEffect(() => {
    const timing = { duration: durationMs, easing: Easing.inOut(Easing.sin) };
    phase.set(withRepeat(withTiming(1, timing), -1, true));
    return () => cancelAnimation(phase);
  }, [durationMs, phase]);

  const barStyle = {
    width: bar.width,
    borderRadius: bar.width / 2,
    backgroundColor: colors[bar.kind],
  };
  return <Animated.View style={[barStyle, heightStyle]} />;
}

function AnimatedLogoView({ size }: { size: number }): ReactElement {
  return (
    <Bars aria-hidden style={{ width: size, height: size }}>
      {calculateLogoBars(size, LOGO_LEVELS).map(bar => (
        <AnimatedBar key={bar.kind} bar={bar} logoSize={size} />
      ))}
    </Bars>
  );
}

export const AnimatedLogo = memo(AnimatedLogoView);

const Bars = styled(Row)`
  justify-content: space-between;
`;
