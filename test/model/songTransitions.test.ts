import type { Song } from '../../model/song';
import { getSongChanges, type SongEvent } from '../../model/songTransitions';
import { createSong } from '../fakes/seedLibrary';

function applyEvents(overrides: Partial<Song>, ...events: SongEvent[]) {
  return events.reduce(
    (song, event) => ({ ...song, ...getSongChanges(song, event) }),
    createSong(overrides),
  );
}

function createProgressEvent(
  fraction: number,
  timeMs = 0,
  queuePosition: number | null = null,
): SongEvent {
  return {
    type: 'jobProgressed',
    stage: 'separation',
    fraction,
    timeMs,
    queuePosition,
  };
}

describe('song transitions', () => {
  it.each(['ready', 'failed', 'cancelled'] as const)(
    'ignores workflow events for a %s song',
    status => {
      const song = applyEvents(
        { status },
        { type: 'uploadStarted' },
        { type: 'jobCreated', jobId: 'job-1', timeMs: 0 },
        { type: 'failed', errorCode: 'timeout' },
      );

      expect(song).toMatchObject({ status, jobId: null, errorCode: null });
    },
  );

  it('does not restart a song that is in progress', () => {
    const song = applyEvents(
      { status: 'processing' },
      { type: 'restarted', attemptId: 'second' },
    );

    expect(song.status).toBe('processing');
  });

  it('ignores progress that is older than the current one', () => {
    const song = applyEvents(
      { status: 'processing' },
      createProgressEvent(0.5),
      createProgressEvent(0.4),
    );

    expect(song.progress).toBe(45);
  });

  it('resets the progress of a job that returns to the queue', () => {
    const song = applyEvents(
      { status: 'processing' },
      createProgressEvent(0.5),
      createProgressEvent(0, 0, 2),
    );

    expect(song).toMatchObject({ progress: 0, queuePosition: 2 });
  });

  it('extrapolates the remaining time from the rate of progress', () => {
    const song = applyEvents(
      { status: 'processing' },
      createProgressEvent(0.1, 50_000),
      createProgressEvent(0.5, 86_000),
    );

    expect(song).toMatchObject({ progress: 45, remainingMs: 55_000 });
  });
});
