import type { Page } from '@playwright/test';
import type { PreviewJobsApi } from '../../dev/services/jobsApi';
import type { FakeJobsApi } from '../fakes/jobsApi';

/** Presses the button that opens the picker, and chooses a file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  buffer: Buffer,
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (
    await chooserPromise
  ).setFiles({ name, buffer, mimeType: 'audio/mpeg' });
}

export async function configureFakeServer(
  page: Page,
  options: Partial<Pick<FakeJobsApi, 'steps' | 'faults' | 'health'>>,
) {
  await page.evaluate(changes => {
    const { fakeApi } = window.preview.services.jobsApi as PreviewJobsApi;
    Object.assign(fakeApi, changes);
  }, options);
}

export async function swipeRowLeft(page: Page, title: string) {
  const { y } = (await page.getByText(title).boundingBox())!;
  await page.mouse.move(260, y + 10);
  await page.mouse.down();
  await page.mouse.move(100, y + 10, { steps: 8 });
  await page.mouse.up();
}
