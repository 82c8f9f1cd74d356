import type { ChartChord } from './chart';
import { transposeSymbol } from './chord';
import { calculateDifficulty } from './difficulty';
import { findVoicings } from './findVoicings';

export const MAX_CAPO_FRET = 9;

const MAX_SUGGESTED_FRET = 7;
/** Mean difficulty that a capo must save to be suggested, and the addition for each fret. */
const CAPO_COST = 0.4;
const FRET_COST = 0.2;
/** Added to a shape without open strings, because a capo is there to avoid those. */
const CLOSED_SHAPE_COST = 1.5;

export interface ChordShare {
  soundingSymbol: string;
  /** Fraction of the song's chord changes. */
  share: number;
}

/** Returns the distinct chords of a song, most frequent first. */
export function calculateChordShares(chords: ChartChord[]): ChordShare[] {
  const counts = new Map<string, number>();
  for (const { soundingSymbol } of chords) {
    counts.set(soundingSymbol, (counts.get(soundingSymbol) ?? 0) + 1);
  }
  return [...counts]
    .map(([soundingSymbol, count]) => ({
      soundingSymbol,
      share: count / chords.length,
    }))
    .sort((a, b) => b.share - a.share);
}

function calculateShapeCost(symbol: string): number {
  const [voicing] = findVoicings(symbol, 'guitar');
  if (voicing?.instrument !== 'guitar') {
    return 0;
  }
  const isClosed = !voicing.frets.includes(0);
  return calculateDifficulty(voicing) + (isClosed ? CLOSED_SHAPE_COST : 0);
}

/** Returns the capo fret that gives the easiest shapes, or 0 when a capo gains too little. */
export function suggestCapoFret(shares: ChordShare[]): number {
  const costs = Array.from({ length: MAX_SUGGESTED_FRET + 1 }, (_, fret) =>
    shares.reduce(
      (cost, { soundingSymbol, share }) =>
        cost +
        share * calculateShapeCost(transposeSymbol(soundingSymbol, -fret)),
      fret === 0 ? 0 : CAPO_COST + FRET_COST * fret,
    ),
  );
  return costs.indexOf(Math.min(...costs));
}
