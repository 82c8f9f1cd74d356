import { subDays } from 'date-fns/subDays';
import type { Song } from '../../model/song';
import { createEntrySeed, createSilentMp3 } from '../support/libraryFixtures';
import {
  chooseFile,
  configureFakeServer,
  swipeRowLeft,
} from '../support/libraryPage';
import { expect, test } from '../support/phoneTest';

const LONG_TITLE = 'Sunday rehearsal with the horn section, '.repeat(3);

const SONGS = (
  [
    { title: 'Harbour Lights', durationMs: 238_000 },
    { title: 'Slow Train North', durationMs: 304_000, key: 'E major', bpm: 74 },
    { title: 'Voice memo 14', status: 'failed', errorCode: 'timeout' },
    { title: LONG_TITLE, durationMs: 872_000, key: 'F# minor', bpm: 128 },
    { title: 'Café Azul', durationMs: 192_000, status: 'cancelled' },
    { title: 'Wildfire', durationMs: 285_000, key: 'Bb major', bpm: 142 },
  ] satisfies Partial<Song>[]
).map((song, index) =>
  createEntrySeed({
    ...song,
    createdAt: subDays(new Date(), index ** 3).toISOString(),
  }),
);

test('empty library', async ({ phone, page }) => {
  await phone.startApp();
  await expect(page.getByText('Import a song to start')).toBeVisible();
  await phone.captureScreen('library-empty');
});

test('library with every status', async ({ phone, page }) => {
  await configureFakeServer(page, { steps: [{ progress: 69 }] });
  await phone.startApp({ songs: SONGS });
  for (const [title, badge] of [
    ['Paper Moons', 'Processing 62%'],
    ['Second Avenue', 'Uploading'],
    ['Night Ferry', 'Pending'],
  ]) {
    await chooseFile(page, 'Import', `${title}.mp3`, createSilentMp3(261_000));
    await phone.pressButton('Split song');
    await expect(page.getByText(badge)).toBeVisible();
    await configureFakeServer(page, { faults: { createJob: 'hang' } });
  }
  await phone.captureScreen('library-songs');

  await phone.simulateCondition('isOnline', false);
  await phone.captureScreen('library-offline');
});

test('library search and sheets', async ({ phone, page }) => {
  await phone.startApp({ songs: SONGS });
  await page.getByLabel('Search songs').fill('zydeco');
  await phone.captureScreen('library-no-match');
  await phone.pressButton('Clear search');

  await phone.pressButton('Sort by: Recent');
  await phone.captureScreen('library-sort');
  await page.getByRole('radio', { name: 'Recent' }).click();

  await page.getByText('Voice memo 14').click();
  await phone.captureScreen('library-failure');
  await phone.pressButton('Rename');
  await phone.captureScreen('library-rename');
  await phone.pressButton('Save');

  await phone.pressButton(/^Options for Sunday/);
  await phone.captureScreen('library-menu');
  await page.keyboard.press('Escape');

  await swipeRowLeft(page, 'Slow Train North');
  await phone.captureScreen('library-swipe');
  await page.getByTestId('swipe-delete').nth(1).click();
  await phone.captureScreen('library-delete');
});
