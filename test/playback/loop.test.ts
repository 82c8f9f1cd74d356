import { expectNear } from '../support/expectNear';
import {
  advanceTime,
  PLATFORMS,
  renderPlayback,
} from '../support/renderPlayback';

jest.useFakeTimers();

const LOOP = {
  loopOn: true,
  loopStartMs: 10_000,
  loopEndMs: 11_000,
  positionMs: 10_000,
};

describe.each(PLATFORMS)('loop on %s', platform => {
  it('returns to A at B', async () => {
    const song = await renderPlayback(platform, { mix: LOOP });

    await song.play(2500);

    const { starts } = song.players.getPlayer('drums');
    expect(starts.map(start => start.positionMs)).toEqual([
      10_000, 10_000, 10_000,
    ]);
    expect(song.getDriftMs()).toBe(0);
  });

  it.each([0.5, 1, 1.5])(
    'keeps the musical length of a loop on beats at speed %d',
    async speed => {
      const song = await renderPlayback(platform, {
        mix: { loopOn: true, loopStartMs: 1875, loopEndMs: 3125, speed },
      });
      await song.runAction(() => song.transport.seek(1875));

      await song.play((3.5 * 1250) / speed);

      const [, , third, fourth] = song.players.getPlayer('drums').starts;
      expectNear(fourth.startedAtMs - third.startedAtMs, 1250 / speed, 12);
    },
  );

  it('continues without a jump when the loop is turned off', async () => {
    const song = await renderPlayback(platform, { mix: LOOP });
    await song.play(800);

    await song.changeMix({ loopOn: false }, 1000);

    expect(song.players.getPlayer('drums').starts).toHaveLength(1);
    expect(song.getAudioPositionMs()).toBeGreaterThan(LOOP.loopEndMs);
  });

  it('plays into the loop from a position before A', async () => {
    const song = await renderPlayback(platform, {
      mix: { ...LOOP, positionMs: 9000 },
    });

    await song.play(2500);

    expect(song.players.getPlayer('drums').starts).toMatchObject([
      { positionMs: 9000 },
      { positionMs: 10_000 },
    ]);
  });

  it('starts at A from a position after B', async () => {
    const song = await renderPlayback(platform, {
      mix: { ...LOOP, positionMs: 30_000 },
    });

    await song.play();

    expect(song.players.getPlayer('drums').starts).toMatchObject([
      { positionMs: 10_000 },
    ]);
  });

  it('uses a B that is moved during playback', async () => {
    const song = await renderPlayback(platform, { mix: LOOP });
    await song.play();

    await song.changeMix({ loopEndMs: 12_000 }, 1200);

    expect(song.getAudioPositionMs()).toBeGreaterThan(11_500);
  });

  it('repeats a loop that ends with the song', async () => {
    const song = await renderPlayback(platform, {
      mix: { loopOn: true, loopStartMs: 59_000, loopEndMs: 60_000 },
    });
    await song.runAction(() => song.transport.seek(59_000));

    await song.play(2500);

    expect(song.players.getPlayer('drums').starts).toHaveLength(3);
    expect(song.getState().status).toBe('playing');
  });
});

describe.each(PLATFORMS)('speed trainer on %s', platform => {
  const speedTrainer = { startSpeed: 1, targetSpeed: 1.1, repetitionCount: 2 };
  const mix = { ...LOOP, speedTrainer, speedTrainerOn: true };

  it('goes to A at the start speed when it is switched on', async () => {
    const song = await renderPlayback(platform, {
      mix: { ...LOOP, speedTrainer, speed: 0.8, positionMs: 3000 },
    });

    await song.changeMix({ speedTrainerOn: true });

    expect(song.getMix()).toMatchObject({ speed: 1, positionMs: 10_000 });
  });

  it('counts the repetitions at one speed', async () => {
    const song = await renderPlayback(platform, { mix });

    await song.play(1500);

    expect(song.getState().trainerRepetition).toBe(2);
    expect(song.getMix().speed).toBe(1);
  });

  it('steps the speed at the loop boundary, up to the target', async () => {
    const song = await renderPlayback(platform, { mix });

    await song.play(6500);

    const starts = song.players
      .getPlayer('drums')
      .starts.filter(start => start.volume > 0);
    expect(starts).toMatchObject(
      [1, 1, 1.05, 1.05, 1.1, 1.1, 1.1].map(rate => ({
        rate,
        positionMs: 10_000,
      })),
    );
  });

  it('postpones a step until the metronome has loaded', async () => {
    const song = await renderPlayback(platform, { mix });
    const finishLoading = song.players.blockLoading('metronome');
    await song.changeMix({ metronomeOn: true });
    await song.play(3500);
    expect(song.getMix().speed).toBe(1);

    await song.runAction(finishLoading);
    await advanceTime(500);

    expect(song.getMix().speed).toBe(1.05);
  });
});
