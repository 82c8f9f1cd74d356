import type { Beat, BeatGrid } from './beatGrid';
import type { Click } from './clickTrack';
import {
  MAX_METRONOME_VOLUME,
  MAX_VOLUME,
  type MetronomeSubdivision,
  type MixState,
} from './mix';

/** Returns a linear gain from 0 to 1. Players cannot amplify, so 125% maps to 1. */
export function calculateMetronomeGain(mix: MixState): number {
  return (
    (mix.metronomeVolume / MAX_METRONOME_VOLUME) *
    (mix.masterVolume / MAX_VOLUME)
  );
}

export function scheduleClicks(
  { beats, beatsPerBar, hasDownbeats }: BeatGrid,
  subdivision: MetronomeSubdivision,
): Click[] {
  const createClick = ({ timeMs, indexInBar }: Beat): Click => ({
    timeMs,
    kind: hasDownbeats && indexInBar === 0 ? 'downbeat' : 'beat',
  });
  switch (subdivision) {
    case 'beat':
      return beats.map(createClick);
    case 'half':
      // An odd meter has no equal halves, so only its downbeats click.
      return beats
        .filter(({ indexInBar }) =>
          beatsPerBar % 2 === 0 ? indexInBar % 2 === 0 : indexInBar === 0,
        )
        .map(createClick);
    case 'double':
      return beats.flatMap((beat, index): Click[] => {
        if (index === beats.length - 1) {
          return [createClick(beat)];
        }
        const timeMs = (beat.timeMs + beats[index + 1].timeMs) / 2;
        return [createClick(beat), { timeMs, kind: 'offbeat' }];
      });
  }
}
