import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { STEM_KINDS, STEM_LABELS } from '../../model/stem';
import { createSampleSong } from '../fakes/sampleSong/createSampleSong';
import {
  AUDIO_CAPTURE_OPTIONS,
  recordAudioOutput,
  type Recording,
} from '../support/audioOutput';
import { expect, type Phone, test } from '../support/phoneTest';
import {
  hasSeparationWeights,
  REAL_SERVER_URL,
  startRealServer,
  waitUntilServerIsHealthy,
} from '../support/realServer';
import { measureAmplitude } from '../support/toneAnalysis';

const JOB_TIMEOUT_MS = 300_000;

const MIXING_SCRIPT = `
import io, sys, soundfile
tracks, sample_rates = zip(*map(soundfile.read, sys.argv[1:]))
output = io.BytesIO()
soundfile.write(output, sum(tracks), sample_rates[0], format="WAV")
sys.stdout.buffer.write(output.getvalue())
`;

/** Returns a WAV file of a recorded singer and bass guitar, whose frequency ranges barely overlap. */
function mixSingerAndBass(audioDirectory: string) {
  const paths = ['vocals', 'bass'].map(kind =>
    join(audioDirectory, 'multitrack/MusicDelta_Britpop', `${kind}.flac`),
  );
  return execFileSync(
    'uv',
    ['run', '--project', 'server', 'python', '-c', MIXING_SCRIPT, ...paths],
    {
      maxBuffer: Infinity,
    },
  );
}

async function importAndOpenSong(
  phone: Phone,
  page: Page,
  content: Uint8Array,
) {
  await phone.simulateCondition('isServerFake', false);
  await phone.startApp({ settings: { serverUrl: REAL_SERVER_URL } });
  const chooserPromise = page.waitForEvent('filechooser');
  await phone.pressButton('Import');
  await (
    await chooserPromise
  ).setFiles({
    name: 'Rehearsal.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from(content),
  });
  await phone.pressButton('Split song');
  await page.getByText(/^Processing \d+%$/).waitFor();
  await page
    .getByText('Ready', { exact: true })
    .click({ timeout: JOB_TIMEOUT_MS });
}

async function recordFirstSeconds(phone: Phone, page: Page) {
  await phone.pressButton('Play');
  const recording = await recordAudioOutput(page, 4000);
  await phone.pressButton('Pause');
  await phone.pressButton('Back 5 seconds');
  await phone.pressButton('Back 5 seconds');
  return recording;
}

function measureBandAmplitude(
  recording: Recording,
  lowHz: number,
  highHz: number,
) {
  const frequencies = Array.from(
    { length: 16 },
    (_, index) => lowHz + (index * (highHz - lowHz)) / 15,
  );
  return Math.hypot(
    ...frequencies.map(frequencyHz => measureAmplitude(recording, frequencyHz)),
  );
}

test.use(AUDIO_CAPTURE_OPTIONS);
test.describe.configure({ timeout: 2 * JOB_TIMEOUT_MS });
test.skip(
  !hasSeparationWeights(),
  'MODEL_DIRECTORY does not contain the separation weights',
);

let stopServer: (() => Promise<void>) | undefined;

test.beforeAll(async () => {
  test.setTimeout(2 * JOB_TIMEOUT_MS);
  stopServer = startRealServer(test.info().project.use.baseURL!);
  await waitUntilServerIsHealthy();
});

test.afterAll(() => stopServer?.());

test('acceptance check 2: the real server splits an imported song into six stems', async ({
  phone,
  page,
}) => {
  await importAndOpenSong(
    phone,
    page,
    createSampleSong(10_000, 44_100).stems.piano,
  );

  for (const kind of STEM_KINDS) {
    await expect(
      page.getByRole('slider', { name: `${STEM_LABELS[kind]} volume` }),
    ).toBeVisible();
  }
  await expect(
    page.getByRole('button', { name: 'Play', exact: true }),
  ).toBeEnabled();
});

test('acceptance check 4: muting the separated vocals removes a real singer', async ({
  phone,
  page,
}) => {
  test.skip(!process.env.AUDIO_DIRECTORY, 'AUDIO_DIRECTORY is not set');
  await importAndOpenSong(
    phone,
    page,
    mixSingerAndBass(process.env.AUDIO_DIRECTORY!),
  );
  const fullMix = await recordFirstSeconds(phone, page);

  await page.getByRole('switch', { name: 'Mute vocals' }).click();

  const mutedMix = await recordFirstSeconds(phone, page);
  const calculateRemainingRatio = (lowHz: number, highHz: number) =>
    measureBandAmplitude(mutedMix, lowHz, highHz) /
    measureBandAmplitude(fullMix, lowHz, highHz);
  expect(calculateRemainingRatio(2000, 5000)).toBeLessThan(0.2);
  expect(calculateRemainingRatio(40, 120)).toBeGreaterThan(0.5);
});
