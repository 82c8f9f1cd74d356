import type { Page } from '@playwright/test';
import { getStemPath } from '../../model/songPaths';
import type { FakeEncoder } from '../fakes/encoder';
import type { SongSeed } from '../fakes/seedLibrary';
import { expect, type Phone, test } from '../support/phoneTest';

async function openExport(phone: Phone, page: Page, seed: SongSeed = {}) {
  await phone.openSong(seed);
  await phone.pressButton('Export');
  await expect(page.getByText('Current mix')).toBeVisible();
}

test('export selection', async ({ phone, page }) => {
  await openExport(phone, page, { mix: { mutes: ['guitar'] } });
  await phone.captureScreen('export-mix');

  await page.getByRole('checkbox', { name: 'Current mix' }).click();
  await phone.captureScreen('export-nothing-selected');

  await page.getByRole('checkbox', { name: 'Vocals' }).click();
  await page.getByRole('checkbox', { name: 'Drums' }).click();
  await page.getByRole('radio', { name: 'MP3 192' }).click();
  await phone.captureScreen('export-selected');

  await phone.pressButton('Export');
  await expect(page.getByText('2 files ready')).toBeVisible();
  await phone.captureScreen('export-done');
});

test('export progress', async ({ phone, page }) => {
  await openExport(phone, page);
  await page.evaluate(() => {
    (window.preview.services.encoder as FakeEncoder).isBlocked = true;
  });
  await phone.pressButton('Export');
  await expect(page.getByText('50%')).toBeVisible();
  await phone.captureScreen('export-rendering');
});

test.describe('with a deleted stem file', () => {
  test.use({ expectedConsolePattern: /ERR_FILE_NOT_FOUND/ });

  test('export failure', async ({ phone, page }) => {
    await openExport(phone, page, { mix: { solo: 'vocals' } });
    await page.evaluate(
      path => window.preview.services.documentFiles.deletePath(path),
      getStemPath('song-1', 'vocals'),
    );
    await phone.pressButton('Export');
    await expect(page.getByText('A stem could not be read')).toBeVisible();
    await phone.captureScreen('export-failed');
  });
});

test('export with low storage', async ({ phone, page }) => {
  await phone.simulateCondition('isStorageLow', true);
  await openExport(phone, page);
  await expect(page.getByText('Not enough space')).toBeVisible();
  await phone.captureScreen('export-low-storage');
});

test('export of a song with a long title and no tempo', async ({
  phone,
  page,
}) => {
  await openExport(phone, page, {
    song: {
      title: 'Harbour Lights (live at the old pier) '.repeat(4).slice(0, 120),
      bpm: null,
      beatOffsetMs: null,
    },
    silentStems: ['other'],
    mix: {
      mutes: ['vocals', 'guitar', 'piano'],
      masterVolume: 80,
      speed: 0.75,
    },
  });
  await page.getByText('MIDI file').evaluate(row => row.scrollIntoView());
  await phone.captureScreen('export-no-tempo');
});
