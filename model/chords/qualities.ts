export interface ChordQuality {
  /** What a chart prints after the root, and the name by which tonal knows the chord. */
  suffix: string;
  spokenName: string;
  /** Suffix of the triad that can replace the chord. */
  triadSuffix: string;
  /** Intervals that a guitar voicing may include or omit. */
  optionalIntervals?: string[];
}

/** Every quality that the server returns, and three (5, 6, add9) that only a correction gives. */
// prettier-ignore
export const CHORD_QUALITIES: ChordQuality[] = [
  { suffix: '', spokenName: 'major', triadSuffix: '' },
  { suffix: 'm', spokenName: 'minor', triadSuffix: 'm' },
  { suffix: '7', spokenName: 'seventh', triadSuffix: '', optionalIntervals: ['5P'] },
  { suffix: 'maj7', spokenName: 'major seventh', triadSuffix: '', optionalIntervals: ['5P'] },
  { suffix: 'm7', spokenName: 'minor seventh', triadSuffix: 'm', optionalIntervals: ['5P'] },
  { suffix: 'sus2', spokenName: 'suspended second', triadSuffix: 'sus2' },
  { suffix: 'sus4', spokenName: 'suspended fourth', triadSuffix: 'sus4' },
  { suffix: '7sus4', spokenName: 'seventh suspended fourth', triadSuffix: 'sus4', optionalIntervals: ['5P'] },
  { suffix: '5', spokenName: 'power chord', triadSuffix: '5' },
  { suffix: '6', spokenName: 'sixth', triadSuffix: '', optionalIntervals: ['5P'] },
  { suffix: 'add9', spokenName: 'added ninth', triadSuffix: '', optionalIntervals: ['5P'] },
  { suffix: '9', spokenName: 'ninth', triadSuffix: '', optionalIntervals: ['5P'] },
  { suffix: 'maj9', spokenName: 'major ninth', triadSuffix: '', optionalIntervals: ['5P'] },
  { suffix: 'm9', spokenName: 'minor ninth', triadSuffix: 'm', optionalIntervals: ['5P'] },
  { suffix: '11', spokenName: 'eleventh', triadSuffix: 'sus4', optionalIntervals: ['3M', '5P', '9M'] },
  { suffix: '13', spokenName: 'thirteenth', triadSuffix: '', optionalIntervals: ['5P', '9M', '11P'] },
  { suffix: 'dim', spokenName: 'diminished', triadSuffix: 'dim' },
  { suffix: 'dim7', spokenName: 'diminished seventh', triadSuffix: 'dim' },
  { suffix: 'm7b5', spokenName: 'minor seventh flat five', triadSuffix: 'dim' },
  { suffix: 'aug', spokenName: 'augmented', triadSuffix: 'aug' },
];

export function findQuality(suffix: string): ChordQuality | undefined {
  return CHORD_QUALITIES.find(quality => quality.suffix === suffix);
}
