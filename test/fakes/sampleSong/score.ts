import type { StemKind } from '../../../model/stem';

export const SAMPLE_BPM = 96;
export const SAMPLE_KEY = 'A minor';
export const BEAT_MS = 60_000 / SAMPLE_BPM;
export const BAR_MS = 4 * BEAT_MS;

/** One chord per bar. Pitches are MIDI note numbers. */
export const PROGRESSION = [
  {
    symbol: 'Am7',
    root: 'A',
    quality: 'min7',
    bassPitch: 45,
    pitches: [57, 60, 64, 67],
  },
  {
    symbol: 'F',
    root: 'F',
    quality: 'maj',
    bassPitch: 41,
    pitches: [53, 57, 60, 65],
  },
  {
    symbol: 'C',
    root: 'C',
    quality: 'maj',
    bassPitch: 48,
    pitches: [55, 60, 64, 67],
  },
  {
    symbol: 'G',
    root: 'G',
    quality: 'maj',
    bassPitch: 43,
    pitches: [55, 59, 62, 67],
  },
];

export const CYCLE_MS = PROGRESSION.length * BAR_MS;

export interface Note {
  startMs: number;
  durationMs: number;
  frequencyHz: number;
}

type Bar = (typeof PROGRESSION)[number];
type PatternNote = [startBeat: number, beatCount: number, pitch: number];

const PATTERNS: Record<StemKind, (bar: Bar) => PatternNote[]> = {
  vocals: ({ pitches }) => [
    [0, 1.5, pitches[2] + 12],
    [1.5, 0.5, pitches[1] + 12],
    [2, 1.25, pitches[0] + 12],
  ],
  drums: () =>
    [0, 1, 2, 2.5, 3].map(beat => [beat, 0.4, beat % 2 === 1 ? 55 : 34]),
  bass: ({ bassPitch }) => [0, 1.5, 3].map(beat => [beat, 1, bassPitch]),
  guitar: ({ pitches }) =>
    [0, 1, 2, 3, 2, 1, 2, 3].map((degree, index) => [
      index / 2,
      0.5,
      pitches[degree],
    ]),
  piano: ({ pitches }) =>
    [0, 2].flatMap(beat =>
      pitches.map((pitch): PatternNote => [beat, 2, pitch]),
    ),
  other: ({ pitches }) => [[0, 4, pitches[3] + 12]],
};

/** Returns the notes that a stem plays in one cycle of the progression. */
export function getCycleNotes(kind: StemKind): Note[] {
  return PROGRESSION.flatMap((bar, barIndex) =>
    PATTERNS[kind](bar).map(([startBeat, beatCount, pitch]) => ({
      startMs: barIndex * BAR_MS + startBeat * BEAT_MS,
      durationMs: beatCount * BEAT_MS,
      frequencyHz: 440 * 2 ** ((pitch - 69) / 12),
    })),
  );
}
