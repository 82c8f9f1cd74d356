import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  usePositionSelector,
  useTransport,
} from '../../contexts/playbackHooks';
import { formatTime } from '../../model/format';
import { SKIP_MS } from '../../model/mix';
import { createSliderProps } from '../sliderAccessibility';

/** Covers a waveform, and lets a screen reader read and change the playback position. */
export function PositionSlider({
  durationMs,
}: {
  durationMs: number;
}): ReactElement {
  const transport = useTransport();
  const wholeSecondMs = usePositionSelector(
    positionMs => Math.floor(positionMs / 1000) * 1000,
  );
  return (
    <View
      style={StyleSheet.absoluteFill}
      {...createSliderProps({
        label: 'Position',
        max: durationMs,
        value: wholeSecondMs,
        valueText: `${formatTime(wholeSecondMs)} of ${formatTime(durationMs)}`,
        onStep: direction => transport.skip(direction * SKIP_MS),
      })}
    />
  );
}
