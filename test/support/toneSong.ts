import type { Page } from '@playwright/test';
import type { MixState } from '../../model/mix';
import { getStemPath } from '../../model/songPaths';
import { STEM_KINDS, type StemKind } from '../../model/stem';
import { createWavHeader, WAV_HEADER_BYTES } from '../../model/wavHeader';
import { createRepeatingWav } from '../fakes/sampleSong/createSampleSong';
import type { Phone } from './phoneTest';

export const TONE_AMPLITUDE = 0.15;
export const TONE_FREQUENCIES_HZ: Record<StemKind, number> = {
  vocals: 440,
  drums: 700,
  bass: 200,
  guitar: 1000,
  piano: 1500,
  other: 1900,
};

const SAMPLE_RATE = 44_100;
const DURATION_SECONDS = 60;

async function writeToneStem(page: Page, kind: StemKind) {
  const radiansPerSample =
    (2 * Math.PI * TONE_FREQUENCIES_HZ[kind]) / SAMPLE_RATE;
  const tone = new Float32Array(SAMPLE_RATE).map(
    (_, index) => TONE_AMPLITUDE * Math.sin(radiansPerSample * index),
  );
  await page.evaluate(
    ({ path, header, second, secondCount }) =>
      window.preview.services.documentFiles.writeSparseFile(path, [
        { offset: 0, bytes: header },
        ...Array.from({ length: secondCount }, (_, index) => ({
          offset: header.length + index * second.length,
          bytes: second,
        })),
      ]),
    {
      path: getStemPath('song-1', kind),
      header: createWavHeader({
        sampleRate: SAMPLE_RATE,
        channelCount: 2,
        frameCount: DURATION_SECONDS * SAMPLE_RATE,
      }),
      second: createRepeatingWav(tone, 1000, SAMPLE_RATE).slice(
        WAV_HEADER_BYTES,
      ),
      secondCount: DURATION_SECONDS,
    },
  );
}

/** Opens a song in which each stem is a sine tone of its own frequency. */
export async function openToneSong(
  page: Page,
  phone: Phone,
  mix: Partial<MixState> = {},
) {
  await phone.startApp({ songs: [{ song: { title: 'Tones' }, mix }] });
  for (const kind of STEM_KINDS) {
    await writeToneStem(page, kind);
  }
  await page.getByText('Tones').click();
}
