import { createSilentMp3 } from '../support/libraryFixtures';
import { chooseFile, configureFakeServer } from '../support/libraryPage';
import { expect, test } from '../support/phoneTest';

test('every state of a song in progress', async ({ phone, page }) => {
  async function captureState(name: string, text: string | RegExp) {
    await expect(page.getByText(text)).toBeVisible();
    await phone.captureScreen(`processing-${name}`);
  }
  test.slow();
  await phone.simulateCondition('isOnline', false);
  await phone.startApp();
  await chooseFile(page, 'Import', 'Paper Moons.mp3', createSilentMp3(261_000));
  await phone.pressButton('Split song');
  await phone.pressButton(/^Paper Moons, Pending/);
  await captureState('waiting', 'Waiting to upload');

  await configureFakeServer(page, {
    steps: [{ status: 'queued', queuePosition: 3 }],
  });
  await phone.simulateCondition('isOnline', true);
  await captureState('queued', 'Number 3 in the queue');

  await configureFakeServer(page, { steps: [{ progress: 67 }] });
  await expect(page.getByText('Splitting your song')).toBeVisible();
  await configureFakeServer(page, { steps: [{ progress: 69 }] });
  await captureState('separation', /left$/);

  await phone.pressButton('Cancel');
  await captureState('cancel', 'Stop splitting this song?');
  await phone.pressButton('Keep going');

  await configureFakeServer(page, { faults: { getJob: 'refuse' } });
  await captureState('unreachable', 'Waiting for a connection');

  await configureFakeServer(page, {
    faults: {},
    steps: [{ status: 'analysing', stage: 'chords', progress: 90 }],
  });
  await captureState('chords', /^81%/);

  await configureFakeServer(page, {
    steps: [{ status: 'analysing', stage: 'tempo', progress: 98 }],
  });
  await captureState('tempo', /^88%/);

  await configureFakeServer(page, {
    faults: { createJob: 'hang' },
    steps: [{ status: 'failed', error: 'model_unavailable' }],
  });
  await captureState('failed', 'The server isn’t ready');

  await phone.pressButton('Retry');
  await captureState('upload', 'Uploading your song');

  await phone.simulateCondition('isOnline', false);
  await captureState('offline', 'Waiting for a connection');

  await configureFakeServer(page, {
    faults: { downloadResult: 'hang' },
    steps: [{ status: 'done' }],
  });
  await phone.simulateCondition('isOnline', true);
  await captureState('saving', 'Saving to this phone');
});
