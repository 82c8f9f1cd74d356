import { createSilentMp3, FLAC_CONTENT } from '../support/libraryFixtures';
import { chooseFile } from '../support/libraryPage';
import { expect, test } from '../support/phoneTest';

const MP3_CONTENT = createSilentMp3(261_000);

test('import of a valid file', async ({ phone, page }) => {
  await phone.startApp();
  await chooseFile(page, 'Import', 'Paper Moons.mp3', MP3_CONTENT);
  await expect(page.getByLabel('Title')).toBeVisible();
  await phone.captureScreen('import-valid');

  await phone.simulateCondition('isOnline', false);
  await phone.captureScreen('import-offline');
  await phone.simulateCondition('isOnline', true);

  await page.getByLabel('Title').fill('Paper Moons '.repeat(11));
  await phone.captureScreen('import-invalid-title');

  await page.getByLabel('Title').fill('Paper Moons (live)');
  await phone.simulateCondition('isStorageLow', true);
  await chooseFile(page, 'Change file', 'Paper Moons.mp3', MP3_CONTENT);
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await phone.captureScreen('import-low-storage');

  await phone.pressButton('Close');
  await phone.captureScreen('import-discard');
});

test('import of rejected files', async ({ phone, page }) => {
  const chooseAgain = (name: string, content: Buffer) =>
    chooseFile(page, 'Choose another file', name, content);
  await phone.startApp();

  await chooseFile(page, 'Import', 'Paper Moons.flac', FLAC_CONTENT);
  await expect(page.getByText('Unsupported format')).toBeVisible();
  await phone.captureScreen('import-unsupported');

  await chooseAgain('Paper Moons.mp3', Buffer.alloc(0));
  await expect(page.getByText('This file is damaged')).toBeVisible();
  await phone.captureScreen('import-corrupt');

  await chooseAgain('Full set.mp3', createSilentMp3(16 * 60_000));
  await expect(page.getByText('This song is too long')).toBeVisible();
  await phone.captureScreen('import-too-long');

  // Playwright cannot pass a file above 50 MB, so the store reports the size.
  await page.evaluate(() => {
    window.preview.services.documentFiles.getSizeBytes = async () => 150e6;
  });
  await chooseAgain('Master.mp3', MP3_CONTENT);
  await expect(page.getByText('This file is too large')).toBeVisible();
  await phone.captureScreen('import-too-large');

  await page.evaluate(() => {
    window.preview.services.documentFiles.getSizeBytes = () =>
      new Promise(() => {});
  });
  await chooseAgain('Paper Moons.mp3', MP3_CONTENT);
  await expect(page.getByText('Reading your song')).toBeVisible();
  await phone.captureScreen('import-reading');
});
