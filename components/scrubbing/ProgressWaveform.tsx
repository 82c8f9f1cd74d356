import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { clampValue } from '../../model/clamp';
import { convertTimeToRatio, type Viewport } from '../../model/viewport';
import { useBarLevels } from '../useBarLevels';
import { WaveformBars } from '../WaveformBars';
import { useMixPeaks } from './useMixPeaks';

interface ProgressWaveformProps {
  songId: string;
  viewport: Viewport;
  positionMs: DerivedValue<number>;
  width: number;
  height: number;
}

/** The waveform of the mix within viewport, coloured up to positionMs. */
export function ProgressWaveform({
  songId,
  viewport,
  positionMs,
  width,
  height,
}: ProgressWaveformProps): ReactElement {
  const levels = useBarLevels(useMixPeaks(songId, viewport), width);
  const barProps = { levels, width, height };
  const unplayedWidth = useDerivedValue(() => {
    const ratio = convertTimeToRatio(viewport, positionMs.get());
    return (1 - clampValue(ratio, 0, 1)) * width;
  });
  // Opposite translations move the clip's edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -unplayedWidth.get() }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: unplayedWidth.get() }],
  }));
  return (
    <View style={styles.container}>
      <WaveformBars {...barProps} color="inactive" />
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={contentStyle}>
          <WaveformBars {...barProps} color="accent" />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
  clip: { position: 'absolute', overflow: 'hidden' },
});
