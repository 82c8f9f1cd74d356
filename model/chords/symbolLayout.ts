import { formatAccidentals } from '../format';
import { parseChord } from './chord';

/** A piece of a chord symbol. Lengths are in em of the root letter. */
export interface SymbolRun {
  /** One accidental, or text without accidentals. */
  text: string;
  x: number;
  scale: number;
}

const SUFFIX_SCALE = 0.76;

/** Advance widths of Inter Bold and of the drawn accidentals. */
// prettier-ignore
const GLYPH_WIDTHS: Record<string, number> = {
  A: 0.75, B: 0.66, C: 0.74, D: 0.72, E: 0.61, F: 0.59, G: 0.75,
  a: 0.58, d: 0.63, g: 0.63, i: 0.27, j: 0.27, m: 0.91, s: 0.56, u: 0.62,
  1: 0.43, 2: 0.63, 3: 0.65, 4: 0.68, 5: 0.62, 6: 0.65, 7: 0.58, 9: 0.65,
  '/': 0.39, '♭': 0.42, '♯': 0.5,
};
const DEFAULT_GLYPH_WIDTH = 0.65;

/** Positions the root at full size and the rest of symbol smaller, on one baseline. */
export function layOutSymbol(symbol: string): {
  runs: SymbolRun[];
  width: number;
} {
  const text = formatAccidentals(symbol);
  const rootLength = parseChord(symbol)?.root.length ?? text.length;
  const runs: SymbolRun[] = [];
  let width = 0;
  const appendRuns = (part: string, scale: number): void => {
    for (const runText of part.match(/[♭♯]|[^♭♯]+/g) ?? []) {
      runs.push({ text: runText, x: width, scale });
      for (const glyph of runText) {
        width += (GLYPH_WIDTHS[glyph] ?? DEFAULT_GLYPH_WIDTH) * scale;
      }
    }
  };
  appendRuns(text.slice(0, rootLength), 1);
  appendRuns(text.slice(rootLength), SUFFIX_SCALE);
  return { runs, width };
}
