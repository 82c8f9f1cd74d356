import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChordInstrument } from '../settings';
import { simplifySymbol, transposeSymbol } from './chord';
import { applyCorrections, type TimedChord } from './corrections';
import { findPreferredVoicing } from './findVoicings';
import type { ChordOptions } from './options';
import type { Voicing } from './voicing';

/** One chord as it is shown. With a capo, symbol names the shape. */
export interface ChartChord extends TimedChord {
  soundingSymbol: string;
  voicing: Voicing | null;
  /** The consecutive detections that the chord stands for. */
  detections: TimedChord[];
  isCorrected: boolean;
}

export interface Chart {
  instrument: ChordInstrument;
  /** Always 0 for the piano. */
  capoFret: number;
  chords: ChartChord[];
}

const getShapeSymbol = weakMapMemoize(
  (soundingSymbol: string, capoFret: number): string =>
    transposeSymbol(soundingSymbol, -capoFret),
);

/** Applies corrections, simplification and capo in that order, and joins repeated chords. */
export function createChart(
  detections: TimedChord[],
  options: ChordOptions,
  defaultInstrument: ChordInstrument,
): Chart {
  const instrument = options.instrument ?? defaultInstrument;
  const capoFret = instrument === 'guitar' ? options.capoFret : 0;
  const chords: ChartChord[] = [];
  applyCorrections(detections, options.corrections).forEach(
    (corrected, index) => {
      const detection = detections[index];
      const isCorrected = corrected.symbol !== detection.symbol;
      const soundingSymbol = options.simplifyOn
        ? simplifySymbol(corrected.symbol)
        : corrected.symbol;
      const previous = chords[chords.length - 1];
      if (
        previous?.soundingSymbol === soundingSymbol &&
        previous.endMs === corrected.startMs
      ) {
        previous.endMs = corrected.endMs;
        previous.detections.push(detection);
        previous.isCorrected ||= isCorrected;
        return;
      }
      const symbol = getShapeSymbol(soundingSymbol, capoFret);
      chords.push({
        ...corrected,
        symbol,
        soundingSymbol,
        voicing: findPreferredVoicing(symbol, instrument, options),
        detections: [detection],
        isCorrected,
      });
    },
  );
  return { instrument, capoFret, chords };
}
