import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { usePlayheadMs } from '../../contexts/playbackHooks';
import { clampValue } from '../../model/clamp';

interface ChordProgressProps {
  startMs: number;
  endMs: number;
}

/** A bar that fills, on the UI thread, until the next chord change. */
export function ChordProgress({
  startMs,
  endMs,
}: ChordProgressProps): ReactElement {
  const playheadMs = usePlayheadMs();
  const progressStyle = useAnimatedStyle(() => {
    const progress =
      (playheadMs.get() - startMs) / Math.max(endMs - startMs, 1);
    return { transform: [{ scaleX: clampValue(progress, 0, 1) }] };
  });
  return (
    <Track>
      <Animated.View style={[styles.leftOrigin, progressStyle]}>
        <Indicator />
      </Animated.View>
    </Track>
  );
}

const styles = StyleSheet.create({ leftOrigin: { transformOrigin: 'left' } });

const Track = styled.View`
  overflow: hidden;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Indicator = styled.View`
  height: 4px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
