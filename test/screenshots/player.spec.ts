import { DEFAULT_MIX, type MixState } from '../../model/mix';
import { getStemPath } from '../../model/songPaths';
import { expect, test } from '../support/phoneTest';
import {
  dismissSheet,
  getButton,
  getPoint,
  getSlider,
  openLoadedPlayer,
  startTouchDrag,
} from '../support/playerPage';

const LONG_TITLE = 'Live at the harbour, second night, encore '
  .repeat(3)
  .slice(0, 120);

const PRACTICE_MIX: Partial<MixState> = {
  stemVolumes: {
    vocals: 85,
    drums: 100,
    bass: 90,
    guitar: 70,
    piano: 75,
    other: 25,
  },
  mutes: ['guitar'],
  masterVolume: 90,
  speed: 0.75,
  positionMs: 21_500,
  loopOn: true,
  loopStartMs: 17_500,
  loopEndMs: 27_500,
  savedLoops: [
    { id: 'loop-1', name: 'Intro riff', startMs: 0, endMs: 10_000 },
    { id: 'loop-2', name: 'Solo', startMs: 17_500, endMs: 27_500 },
  ],
  metronomeOn: true,
  metronomeVolume: 110,
  countInBarCount: 2,
};

test.use({ hasTouch: true });

test('mixer', async ({ phone, page }) => {
  await openLoadedPlayer(phone, page);
  await phone.captureScreen('player-paused');

  await phone.pressButton('Loop: Off');
  await phone.captureScreen('player-sheet-loop-empty');
  await dismissSheet(page);

  const fader = getSlider(page, 'Drums volume');
  const liftFinger = await startTouchDrag(page, [
    await getPoint(fader, 0.9),
    await getPoint(fader, 0.6),
  ]);
  await phone.captureScreen('player-fader-drag');
  await liftFinger();

  await page.getByRole('switch', { name: 'Solo bass' }).click();
  await phone.pressButton('Play');
  await phone.captureScreen('player-playing-solo');
});

test('loop, spectrogram and count-in', async ({ phone, page }) => {
  await openLoadedPlayer(phone, page, { mix: PRACTICE_MIX });
  await expect(getButton(page, 'Metronome: 72')).toBeVisible();
  await phone.captureScreen('player-loop');

  await phone.pressButton('Zoom in');
  await phone.captureScreen('player-zoomed');

  await page.getByRole('radio', { name: 'Spectrum' }).click();
  await phone.captureScreen('player-spectrogram');

  await phone.pressButton('Play');
  await expect(getButton(page, 'Pause')).toHaveText(/\d/);
  await phone.captureScreen('player-count-in');
});

test('sheets', async ({ phone, page }) => {
  await openLoadedPlayer(phone, page, {
    mix: { ...PRACTICE_MIX, stemVolumes: DEFAULT_MIX.stemVolumes },
  });
  for (const tool of ['Metronome', 'Mix', 'Master']) {
    await phone.pressButton(new RegExp(`^${tool}:`));
    await phone.captureScreen(`player-sheet-${tool.toLowerCase()}`);
    await dismissSheet(page);
  }

  await phone.pressButton('Loop: On');
  await phone.captureScreen('player-sheet-loop');
  await phone.pressButton('Delete Solo');
  await phone.captureScreen('player-sheet-delete-loop');
  await phone.pressButton('Delete loop');
  await phone.pressButton('Save this loop');
  await phone.captureScreen('player-sheet-save-loop');
  await phone.pressButton('Save');

  await phone.pressButton('Speed trainer: Off');
  await page.getByRole('switch', { name: 'Speed trainer' }).click();
  await phone.captureScreen('player-sheet-trainer');
  await dismissSheet(page);
  await phone.captureScreen('player-trainer');
});

test('no tempo, no chords and silent stems', async ({ phone, page }) => {
  await openLoadedPlayer(phone, page, {
    song: { title: LONG_TITLE, bpm: null, beatOffsetMs: null, key: null },
    mix: { positionMs: 12_000, loopStartMs: 40_000, loopEndMs: 41_000 },
    analysis: { chords: [], beatTimesMs: [], downbeatTimesMs: [] },
    silentStems: ['vocals', 'piano'],
  });
  await phone.captureScreen('player-no-analysis');

  await phone.pressButton('Metronome: No tempo');
  await phone.captureScreen('player-sheet-metronome-no-tempo');
  await dismissSheet(page);

  await phone.pressButton('Loop: Off');
  await phone.captureScreen('player-sheet-loop-no-tempo');
});

test('loading stems and metronome', async ({ phone, page }) => {
  await page.evaluate(() => {
    const { documentFiles, cacheFiles } = window.preview.services;
    documentFiles.getUri = cacheFiles.getUri = () => new Promise(() => {});
  });
  await phone.openSong({ mix: { metronomeOn: true } });
  await expect(getButton(page, 'Metronome: Loading')).toBeVisible();
  await phone.captureScreen('player-loading');
});

test('failed metronome', async ({ phone, page }) => {
  await page.evaluate(() => {
    window.preview.services.cacheFiles.writeSparseFile = () =>
      Promise.reject(new Error('ENOSPC'));
  });
  await openLoadedPlayer(phone, page, { mix: { metronomeOn: true } });
  await phone.pressButton('Metronome: Failed');
  await phone.captureScreen('player-sheet-metronome-failed');
});

test('missing stem file', async ({ phone, page }) => {
  await phone.startApp({ songs: [{}] });
  await page.evaluate(
    path => window.preview.services.documentFiles.deletePath(path),
    getStemPath('song-1', 'bass'),
  );
  await page.getByText('Harbour Lights').click();
  await expect(getButton(page, 'Split again')).toBeVisible();
  await phone.captureScreen('player-missing-stem');
});
