export interface ChordEvent {
  startMs: number;
  endMs: number;
  /** Chart symbol with ASCII accidentals, such as "Bbm7" or "D/F#". */
  symbol: string;
  root: string;
  /** Harte shorthand, such as "min7". */
  quality: string;
}

/** Content of a song's analysis file. */
export interface SongAnalysis {
  /** Sorted and disjoint. Intervals with no chord are omitted. */
  chords: ChordEvent[];
  beatTimesMs: number[];
  downbeatTimesMs: number[];
}
