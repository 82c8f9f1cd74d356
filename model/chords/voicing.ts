import type { ChordInstrument } from '../settings';

export const STRING_COUNT = 6;
export const MUTED_FRET = -1;

/** Both arrays run from the low E string to the high E string. */
export interface GuitarShape {
  /** Counted from the nut or capo: 0 is an open string and MUTED_FRET a muted one. */
  frets: number[];
  /** 1 (index) to 4 (little finger); 0 on an open or muted string. */
  fingers: number[];
}

export interface GuitarVoicing extends GuitarShape {
  symbol: string;
  instrument: 'guitar';
  /** The fret at the top of the diagram. */
  baseFret: number;
}

export interface PianoVoicing {
  symbol: string;
  instrument: 'piano';
  /** Ascending, such as ["C4", "E4", "G4"]. */
  notes: string[];
}

export type Voicing = GuitarVoicing | PianoVoicing;

/** Voicings with no note, which draw an empty fretboard and keyboard. */
export const SILENT_VOICINGS: Record<ChordInstrument, Voicing> = {
  guitar: {
    symbol: '',
    instrument: 'guitar',
    frets: Array(STRING_COUNT).fill(MUTED_FRET),
    fingers: Array(STRING_COUNT).fill(0),
    baseFret: 1,
  },
  piano: { symbol: '', instrument: 'piano', notes: [] },
};

/** Identifies a voicing by its content, so a stored choice survives a change of ranking. */
export function getVoicingId(voicing: Voicing): string {
  return (voicing.instrument === 'guitar' ? voicing.frets : voicing.notes).join(
    ' ',
  );
}
