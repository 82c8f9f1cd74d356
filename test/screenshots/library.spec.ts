import { expect, test } from '../support/phoneTest';

test('empty library', async ({ phone, page }) => {
  await phone.startApp();
  await expect(page.getByText('Import a song to start')).toBeVisible();
  await phone.captureScreen('library-empty');
});
