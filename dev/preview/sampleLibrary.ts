import { subDays } from 'date-fns/subDays';
import type { LibrarySeed } from '../../test/fakes/seedLibrary';

function getPastDate(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

/** Returns synthesized songs that lead to every screen without a server. */
export function createSampleLibrary(): LibrarySeed {
  return {
    songs: [
      { song: { id: 'sample-1', title: 'Harbour Lights' } },
      {
        song: {
          id: 'sample-2',
          title: 'Slow Train North (instrumental)',
          durationMs: 40_000,
          createdAt: getPastDate(2),
          stemLevels: {
            vocals: 0,
            drums: 0.5,
            bass: 1,
            guitar: 0.7,
            piano: 0.6,
            other: 0,
          },
        },
        silentStems: ['vocals', 'other'],
      },
      {
        song: {
          id: 'sample-3',
          title: 'Drum solo',
          durationMs: 20_000,
          createdAt: getPastDate(7),
          bpm: null,
          beatOffsetMs: null,
          key: null,
          stemLevels: {
            vocals: 0,
            drums: 1,
            bass: 0,
            guitar: 0,
            piano: 0,
            other: 0,
          },
        },
        analysis: { chords: [], beatTimesMs: [], downbeatTimesMs: [] },
        silentStems: ['vocals', 'bass', 'guitar', 'piano', 'other'],
      },
      {
        song: {
          id: 'sample-4',
          title: 'Voice memo 14',
          durationMs: 10_000,
          createdAt: getPastDate(3),
          status: 'failed',
          errorCode: 'timeout',
        },
      },
      {
        song: {
          id: 'sample-5',
          title: 'Café Azul',
          durationMs: 10_000,
          createdAt: getPastDate(12),
          status: 'cancelled',
        },
      },
    ],
  };
}
