import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { clampValue } from '../../../model/clamp';
import { LOOP_EDGES } from '../../../model/loop';
import { convertTimeToRatio } from '../../../model/viewport';
import { LoopHandle, type LoopRegionProps } from './LoopHandle';

export function LoopRegion(props: LoopRegionProps): ReactElement {
  const { loop, displayedRange, viewport, width } = props;
  const { colors } = useTheme();
  const backgroundColor = loop.isOn ? colors.warning : 'transparent';
  const extentStyle = useAnimatedStyle(() => {
    const [left, right] = LOOP_EDGES.map(edge => {
      const edgeMs = displayedRange.get()?.[edge] ?? 0;
      return clampValue(convertTimeToRatio(viewport, edgeMs), 0, 1) * width;
    });
    return { left, width: right - left };
  });
  return (
    <>
      <Animated.View style={[styles.tint, { backgroundColor }, extentStyle]} />
      {LOOP_EDGES.map(edge => (
        <LoopHandle key={edge} edge={edge} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', top: 0, bottom: 0, opacity: 0.18 },
});
