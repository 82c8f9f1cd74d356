import { configureFakeServer } from '../support/libraryPage';
import { expect, test } from '../support/phoneTest';

test.beforeEach(async ({ phone }) => {
  await phone.startApp({ songs: [{ song: { durationMs: 10_000 } }] });
  await phone.pressButton('Settings');
});

test('settings and licences', async ({ phone, page }) => {
  await expect(page.getByText(/GB free/)).toBeVisible();
  await phone.captureScreen('settings-default');

  await phone.pressButton('Delete all songs');
  await phone.captureScreen('settings-delete-all');
  await phone.pressButton('Cancel');

  await phone.pressButton('Licences');
  await phone.captureScreen('settings-licences');
  await phone.pressButton(/^Demucs/);
  await phone.captureScreen('settings-licence-model');
  await page.keyboard.press('Escape');
  await phone.pressButton(/^LAME/);
  await phone.captureScreen('settings-licence-text');
});

test('server address editor', async ({ phone, page }) => {
  await phone.pressButton(/^Server,/);
  await page.getByLabel('Address', { exact: true }).fill('my server');
  await phone.pressButton('Save');
  await phone.captureScreen('settings-server-invalid');

  await page.getByLabel('Address', { exact: true }).fill('stems.example.org');
  for (const [name, getHealth] of [
    ['checking', 'hang'],
    ['connected', undefined],
    ['unreachable', 'refuse'],
  ] as const) {
    await configureFakeServer(page, { faults: { getHealth } });
    await phone.pressButton('Check connection');
    await phone.captureScreen(`settings-server-${name}`);
  }
});
