import type { Page } from '@playwright/test';
import { DEFAULT_MIX } from '../../model/mix';
import { calculateMedian } from '../../model/statistics';
import { mapStemKinds, type StemKind } from '../../model/stem';
import { BEAT_MS } from '../fakes/sampleSong/score';
import {
  AUDIO_CAPTURE_OPTIONS,
  recordAudioOutput,
} from '../support/audioOutput';
import { expect, test } from '../support/phoneTest';
import {
  measureAmplitude,
  measureFrequencyHz,
  measureOnsetIntervalsMs,
} from '../support/toneAnalysis';
import {
  openToneSong,
  TONE_AMPLITUDE,
  TONE_FREQUENCIES_HZ,
} from '../support/toneSong';

test.use(AUDIO_CAPTURE_OPTIONS);

/** Waits until each stem sounds at its gain. Omitted stems must be below -66 dB. */
async function expectStemGains(
  page: Page,
  gains: Partial<Record<StemKind, number>>,
) {
  await expect
    .poll(async () => {
      const recording = await recordAudioOutput(page, 1000);
      return mapStemKinds(
        kind =>
          measureAmplitude(recording, TONE_FREQUENCIES_HZ[kind]) /
          TONE_AMPLITUDE,
      );
    })
    .toEqual(
      mapStemKinds(kind =>
        expect.closeTo(gains[kind] ?? 0, gains[kind] ? 2 : 3),
      ),
    );
}

async function selectSpeed(page: Page, speed: number) {
  const slider = page.getByRole('slider', { name: 'Speed' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({
    position: { x: 10 + (speed - 0.5) * (width - 20), y: height / 2 },
  });
  await expect(slider).toHaveAttribute(
    'aria-valuetext',
    `${speed.toFixed(2)}×`,
  );
}

test('acceptance check 4: muted vocals are not heard, and the other stems keep their levels', async ({
  page,
  phone,
}) => {
  await openToneSong(page, phone, {
    stemVolumes: { ...DEFAULT_MIX.stemVolumes, drums: 50, bass: 80 },
  });

  await page.getByRole('switch', { name: 'Mute vocals' }).click();
  await phone.pressButton('Play');

  await expectStemGains(page, {
    drums: 0.5,
    bass: 0.8,
    guitar: 1,
    piano: 1,
    other: 1,
  });
});

test('acceptance check 5: only the solo guitar is heard, and unsolo restores the mutes', async ({
  page,
  phone,
}) => {
  const soloSwitch = page.getByRole('switch', { name: 'Solo guitar' });
  await openToneSong(page, phone, { mutes: ['vocals', 'piano'] });
  await phone.pressButton('Play');
  await soloSwitch.click();
  await expectStemGains(page, { guitar: 1 });

  await soloSwitch.click();

  await expectStemGains(page, { drums: 1, bass: 1, guitar: 1, other: 1 });
});

test('acceptance check 6: a 440 Hz tone keeps its pitch at speed 0.6', async ({
  page,
  phone,
}) => {
  await openToneSong(page, phone, { solo: 'vocals' });
  await phone.pressButton('Play');

  await selectSpeed(page, 0.6);

  await expect(page.getByTestId('vocals-player')).toHaveJSProperty(
    'playbackRate',
    0.6,
  );
  await expectStemGains(page, { vocals: 1 });
  // After a late buffer, tab capture itself resamples by up to 2% for a few seconds.
  await expect
    .poll(async () =>
      measureFrequencyHz(await recordAudioOutput(page, 2000), 440),
    )
    .toBeCloseTo(440, 0);
});

test('acceptance check 6: the beat interval at speed 0.6 is 60000 / (bpm × 0.6) ms', async ({
  page,
  phone,
}) => {
  await phone.openSong({
    mix: { metronomeOn: true, stemVolumes: mapStemKinds(() => 0) },
  });
  await phone.pressButton('Play');
  await expect(
    page.getByRole('button', { name: 'Metronome: 96' }),
  ).toBeVisible();

  await selectSpeed(page, 0.6);

  await expect
    .poll(async () => {
      const recording = await recordAudioOutput(page, 5000);
      return BEAT_MS / calculateMedian(measureOnsetIntervalsMs(recording));
    })
    .toBeCloseTo(0.6, 1);
});
