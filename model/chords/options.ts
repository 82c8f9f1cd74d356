import type { ChordInstrument } from '../settings';
import type { Corrections } from './corrections';

/** How one song's chords are shown. */
export interface ChordOptions {
  /** null selects the default instrument of the settings. */
  instrument: ChordInstrument | null;
  /** 0 is no capo. It applies to the guitar only. */
  capoFret: number;
  simplifyOn: boolean;
  corrections: Corrections;
  /** ID of the chosen voicing, by displayed symbol. */
  voicingIds: Record<ChordInstrument, Record<string, string>>;
}

export function createChordOptions(): ChordOptions {
  return {
    instrument: null,
    capoFret: 0,
    simplifyOn: false,
    corrections: {},
    voicingIds: { guitar: {}, piano: {} },
  };
}

export const DEFAULT_CHORD_OPTIONS = createChordOptions();
