import type { SongAnalysis } from './analysis';
import type { MetronomeTiming } from './mix';
import type { Song } from './song';
import { calculateMedian } from './statistics';

export type SongTempo = Pick<Song, 'bpm' | 'beatOffsetMs' | 'durationMs'>;
export type DetectedBeats = Omit<SongAnalysis, 'chords'>;

export interface Beat {
  timeMs: number;
  /** 0 for a downbeat. */
  indexInBar: number;
}

export interface BeatGrid {
  /** Sorted, and never empty. */
  beats: Beat[];
  beatsPerBar: number;
  /** false when the bars are assumed rather than detected. */
  hasDownbeats: boolean;
  averageIntervalMs: number;
}

const DEFAULT_BEATS_PER_BAR = 4;
/** A click further than this from the band's beat is heard as a second onset. */
const MAX_BEAT_ERROR_MS = 50;
const MAX_OFF_GRID_RATIO = 0.1;

/** Returns the user's choice, else "follow" only if the steady grid leaves the detected beats. */
export function resolveMetronomeTiming(
  { bpm, beatOffsetMs }: SongTempo,
  { beatTimesMs }: DetectedBeats,
  chosenTiming: MetronomeTiming | null,
): MetronomeTiming {
  if (bpm === null || beatTimesMs.length === 0) {
    return 'steady';
  }
  const intervalMs = 60_000 / bpm;
  const offGridCount = beatTimesMs.filter(timeMs => {
    const beatIndex = (timeMs - (beatOffsetMs ?? 0)) / intervalMs;
    const errorMs = Math.abs(beatIndex - Math.round(beatIndex)) * intervalMs;
    return errorMs > MAX_BEAT_ERROR_MS;
  }).length;
  const isSteady = offGridCount <= MAX_OFF_GRID_RATIO * beatTimesMs.length;
  return chosenTiming ?? (isSteady ? 'steady' : 'follow');
}

/** Returns the index of the beat nearest to each downbeat. Both lists are sorted. */
function findDownbeatIndexes(
  beatTimesMs: number[],
  downbeatTimesMs: number[],
): number[] {
  let index = 0;
  const indexes = downbeatTimesMs.map(downbeatMs => {
    while (
      index + 1 < beatTimesMs.length &&
      beatTimesMs[index + 1] - downbeatMs < downbeatMs - beatTimesMs[index]
    ) {
      index++;
    }
    return index;
  });
  return [...new Set(indexes)];
}

/** Counts from each downbeat, and in regular bars wherever no downbeat was detected. */
function numberBeats(
  beatTimesMs: number[],
  downbeatIndexes: number[],
  beatsPerBar: number,
): Beat[] {
  let barIndex = 0;
  return beatTimesMs.map((timeMs, index) => {
    if (index === downbeatIndexes[barIndex + 1]) {
      barIndex++;
    }
    const barStart = downbeatIndexes[barIndex] ?? 0;
    const barEnd = downbeatIndexes[barIndex + 1] ?? Infinity;
    const isDetectedBar =
      index >= barStart && barEnd - barStart < 2 * beatsPerBar;
    const barLength = isDetectedBar ? barEnd - barStart : beatsPerBar;
    const remainder = (index - barStart) % barLength;
    return { timeMs, indexInBar: (remainder + barLength) % barLength };
  });
}

/** Returns the beats on which the metronome and the count-in click. */
export function createBeatGrid(
  song: SongTempo,
  detectedBeats: DetectedBeats,
  chosenTiming: MetronomeTiming | null,
): BeatGrid {
  if (song.bpm === null) {
    throw new Error('createBeatGrid requires a bpm, got null');
  }
  const intervalMs = 60_000 / song.bpm;
  const offsetMs = song.beatOffsetMs ?? 0;
  const beatCount = Math.ceil((song.durationMs - offsetMs) / intervalMs);
  const beatTimesMs =
    resolveMetronomeTiming(song, detectedBeats, chosenTiming) === 'follow'
      ? detectedBeats.beatTimesMs
      : Array.from(
          { length: Math.max(beatCount, 1) },
          (_, index) => offsetMs + index * intervalMs,
        );
  const downbeatIndexes = findDownbeatIndexes(
    beatTimesMs,
    detectedBeats.downbeatTimesMs,
  );
  const barLengths = downbeatIndexes
    .slice(1)
    .map((barEnd, barIndex) => barEnd - downbeatIndexes[barIndex]);
  const beatsPerBar =
    barLengths.length > 0 ? calculateMedian(barLengths) : DEFAULT_BEATS_PER_BAR;
  return {
    beats: numberBeats(beatTimesMs, downbeatIndexes, beatsPerBar),
    beatsPerBar,
    hasDownbeats: downbeatIndexes.length > 0,
    averageIntervalMs: intervalMs,
  };
}
