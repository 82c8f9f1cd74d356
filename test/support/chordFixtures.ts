import { Note } from 'tonal';
import type { ChordEvent } from '../../model/analysis';

/** The suffix of every quality that the server returns, by Harte shorthand. */
const SERVER_SUFFIXES = {
  maj: '',
  min: 'm',
  7: '7',
  maj7: 'maj7',
  min7: 'm7',
  dim: 'dim',
  dim7: 'dim7',
  hdim7: 'm7b5',
  aug: 'aug',
  sus2: 'sus2',
  sus4: 'sus4',
  'sus4(b7)': '7sus4',
  9: '9',
  maj9: 'maj9',
  min9: 'm9',
  11: '11',
  13: '13',
};

export const NOTE_NAMES = 'C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B'.split(
  ' ',
);

interface ChordDefinition {
  suffix: string;
  bassInterval?: string;
  /** Semitones above the root, stated here independently of the app and of tonal. */
  essentialTones: number[];
  optionalTones?: number[];
}

const MAJOR = { suffix: '', essentialTones: [0, 4, 7] };
const MINOR = { suffix: 'm', essentialTones: [0, 3, 7] };

/** Every chord type that the server can return or a correction can give. */
const CHORD_DEFINITIONS: ChordDefinition[] = [
  ...['1P', '2M', '3M', '5P', '7m'].map(bassInterval => ({
    ...MAJOR,
    bassInterval,
  })),
  ...['1P', '2M', '3m', '5P', '7m'].map(bassInterval => ({
    ...MINOR,
    bassInterval,
  })),
  { suffix: '7', essentialTones: [0, 4, 10], optionalTones: [7] },
  { suffix: 'maj7', essentialTones: [0, 4, 11], optionalTones: [7] },
  { suffix: 'm7', essentialTones: [0, 3, 10], optionalTones: [7] },
  { suffix: 'dim', essentialTones: [0, 3, 6] },
  { suffix: 'dim7', essentialTones: [0, 3, 6, 9] },
  { suffix: 'm7b5', essentialTones: [0, 3, 6, 10] },
  { suffix: 'aug', essentialTones: [0, 4, 8] },
  { suffix: 'sus2', essentialTones: [0, 2, 7] },
  { suffix: 'sus4', essentialTones: [0, 5, 7] },
  { suffix: '7sus4', essentialTones: [0, 5, 10], optionalTones: [7] },
  { suffix: '9', essentialTones: [0, 4, 10, 2], optionalTones: [7] },
  { suffix: 'maj9', essentialTones: [0, 4, 11, 2], optionalTones: [7] },
  { suffix: 'm9', essentialTones: [0, 3, 10, 2], optionalTones: [7] },
  { suffix: '11', essentialTones: [0, 10, 5], optionalTones: [4, 7, 2] },
  { suffix: '13', essentialTones: [0, 4, 10, 9], optionalTones: [7, 2, 5] },
  { suffix: '5', essentialTones: [0, 7] },
  { suffix: '6', essentialTones: [0, 4, 9], optionalTones: [7] },
  { suffix: 'add9', essentialTones: [0, 4, 2], optionalTones: [7] },
];

export const CHORD_TYPES = CHORD_DEFINITIONS.map(
  ({ suffix, bassInterval = '1P', essentialTones, optionalTones = [] }) => {
    const getBass = (root: string) =>
      Note.simplify(Note.transpose(root, bassInterval));
    const createSymbol = (root: string) =>
      root + suffix + (bassInterval === '1P' ? '' : `/${getBass(root)}`);
    return {
      name: createSymbol('C'),
      bassTone: Note.get(getBass('C')).chroma,
      essentialTones,
      optionalTones,
      createSymbol,
    };
  },
);

export function createChordEvent(
  symbol: string,
  startMs: number,
  endMs: number,
): ChordEvent {
  const [, root, suffix] = /^([A-G][#b]?)([^/]*)/.exec(symbol)!;
  const [quality] = Object.entries(SERVER_SUFFIXES).find(
    entry => entry[1] === suffix,
  ) ?? [suffix];
  return { startMs, endMs, symbol, root, quality };
}

/** Returns consecutive events for space-separated symbols. */
export function createChordEvents(symbols: string, chordDurationMs = 2000) {
  return symbols
    .split(' ')
    .map((symbol, index) =>
      createChordEvent(
        symbol,
        index * chordDurationMs,
        (index + 1) * chordDurationMs,
      ),
    );
}
