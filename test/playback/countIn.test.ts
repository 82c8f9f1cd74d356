import { STEM_KINDS } from '../../model/stem';
import { BEAT_MS } from '../fakes/sampleSong/score';
import { expectNear } from '../support/expectNear';
import { findClicks } from '../support/findClicks';
import {
  advanceTime,
  PLATFORMS,
  renderPlayback,
} from '../support/renderPlayback';

jest.useFakeTimers();

describe.each(PLATFORMS)('count-in on %s', platform => {
  it.each([
    { positionMs: 0, speed: 1, countInBarCount: 1 },
    { positionMs: 5625, speed: 0.7, countInBarCount: 1 },
    { positionMs: 5000, speed: 1.5, countInBarCount: 2 },
  ] as const)('leads to the beat of the song with %j', async mix => {
    const song = await renderPlayback(platform, { mix });
    const beatCount = 4 * mix.countInBarCount;

    await song.play(4200);

    const [file] = song.services.cacheFiles.files.values();
    const clicks = findClicks(file);
    const [countIn] = song.players.getPlayer('countIn').starts;
    const [stem] = song.players.getPlayer('drums').starts;
    const entryTimestampMs =
      stem.startedAtMs + (mix.positionMs - stem.positionMs) / mix.speed;
    expect(clicks).toHaveLength(beatCount);
    clicks.forEach((click, index) =>
      expectNear(
        entryTimestampMs - countIn.startedAtMs - click.timeMs,
        ((beatCount - index) * BEAT_MS) / mix.speed,
        15,
      ),
    );
  });

  it('is cancelled by pause', async () => {
    const song = await renderPlayback(platform, {
      mix: { countInBarCount: 1 },
    });
    await song.play(1000);

    await song.runAction(song.transport.pause, 2500);

    expect(song.players.getAudibleTracks()).toEqual([]);
    expect(song.players.getPlayer('drums').starts).toEqual([]);
    expect(song.getState().countInBeat).toBeNull();
  });
});

describe('count-in', () => {
  const mix = { countInBarCount: 1 } as const;

  it('publishes each beat', async () => {
    const song = await renderPlayback('ios', { mix });
    await song.play();
    const states = [];

    for (let index = 0; index < 5; index++) {
      const { status, countInBeat } = song.getState();
      states.push([status, countInBeat]);
      await advanceTime(BEAT_MS);
    }

    expect(states).toEqual([
      ['countingIn', 1],
      ['countingIn', 2],
      ['countingIn', 3],
      ['countingIn', 4],
      ['playing', null],
    ]);
  });

  it('is not repeated after a seek during playback', async () => {
    const song = await renderPlayback('ios', { mix });
    await song.play(3000);

    await song.runAction(() => song.transport.seek(20_000));

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
  });

  it('is skipped when its click track cannot be written', async () => {
    const song = await renderPlayback('ios', { mix });
    song.services.cacheFiles.isFull = true;

    await song.play();

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
  });

  it('is skipped for a song without a tempo', async () => {
    const song = await renderPlayback('ios', { mix, song: { bpm: null } });

    await song.play();

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
  });
});
