import { createEntrySeed, createSilentMp3 } from '../support/libraryFixtures';
import { chooseFile, swipeRowLeft } from '../support/libraryPage';
import { expect, test } from '../support/phoneTest';

test('a swipe and a confirmation delete a song', async ({ phone, page }) => {
  await phone.startApp({ songs: [createEntrySeed({ title: 'Wildfire' })] });

  await swipeRowLeft(page, 'Wildfire');
  await page.getByTestId('swipe-delete').click();
  await phone.pressButton('Delete song');

  await expect(page.getByText('Import a song to start')).toBeVisible();
});

test('a song imported offline becomes ready after a restart', async ({
  phone,
  page,
}) => {
  await phone.simulateCondition('isOnline', false);
  await phone.startApp();
  await chooseFile(page, 'Import', 'Café #1 100%.MP3', createSilentMp3(5000));
  await phone.pressButton('Split song');
  await expect(page.getByText('Pending')).toBeVisible();

  await page.goto('/phone.html');
  await phone.simulateCondition('isOnline', true);

  await expect(page.getByLabel('Café #1 100%, Ready')).toBeVisible();
});
