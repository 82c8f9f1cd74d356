import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChordInstrument } from '../settings';
import { parseChord } from './chord';
import { createGuitarVoicings } from './guitarVoicings';
import type { ChordOptions } from './options';
import { createPianoVoicings } from './pianoVoicings';
import { getVoicingId, type Voicing } from './voicing';

/** Returns the voicings of symbol, easiest first. The same arguments give the same objects. */
export const findVoicings = weakMapMemoize(
  (symbol: string, instrument: ChordInstrument): Voicing[] => {
    const chord = parseChord(symbol);
    if (chord === null) {
      return [];
    }
    return instrument === 'guitar'
      ? createGuitarVoicings(chord)
      : createPianoVoicings(chord);
  },
);

/** Returns the voicing that the user chose, else the easiest, else null. */
export function findPreferredVoicing(
  symbol: string,
  instrument: ChordInstrument,
  voicingIds: ChordOptions['voicingIds'],
): Voicing | null {
  const voicings = findVoicings(symbol, instrument);
  return (
    voicings.find(
      voicing => getVoicingId(voicing) === voicingIds[instrument][symbol],
    ) ??
    voicings[0] ??
    null
  );
}
