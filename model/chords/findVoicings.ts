import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChordInstrument } from '../settings';
import { parseChord } from './chord';
import { createGuitarVoicings } from './guitarVoicings';
import type { ChordOptions } from './options';
import { createPianoVoicings } from './pianoVoicings';
import { getVoicingId, type Voicing } from './voicing';

/** The last fret of a classical guitar, the shortest common neck. */
const LAST_FRET = 19;

const getAllVoicings = weakMapMemoize(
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

/** Returns the voicings of symbol that fit above the capo, easiest first. Each is always the same object. */
export function findVoicings(
  symbol: string,
  instrument: ChordInstrument,
  capoFret = 0,
): Voicing[] {
  return getAllVoicings(symbol, instrument).filter(
    voicing =>
      voicing.instrument === 'piano' ||
      capoFret + Math.max(...voicing.frets) <= LAST_FRET,
  );
}

/** Returns the voicing that the user chose, else the easiest, else null. */
export function findPreferredVoicing(
  symbol: string,
  instrument: ChordInstrument,
  { voicingIds, capoFret }: ChordOptions,
): Voicing | null {
  const voicings = findVoicings(symbol, instrument, capoFret);
  return (
    voicings.find(
      voicing => getVoicingId(voicing) === voicingIds[instrument][symbol],
    ) ??
    voicings[0] ??
    null
  );
}
