import type { MixState } from '../../model/mix';
import { expect, test } from '../support/phoneTest';

const PRACTICE_MIX: Partial<MixState> = {
  stemVolumes: {
    vocals: 85,
    drums: 100,
    bass: 90,
    guitar: 70,
    piano: 75,
    other: 25,
  },
  mutes: ['guitar'],
  masterVolume: 90,
  speed: 0.75,
  positionMs: 26_000,
  loopOn: true,
  loopStartMs: 20_000,
  loopEndMs: 30_000,
  metronomeOn: true,
  metronomeVolume: 110,
  countInBarCount: 1,
};

test('practising', async ({ phone, page }) => {
  await phone.openSong({ mix: PRACTICE_MIX });
  await expect(
    page.getByRole('button', { name: 'Play', exact: true }),
  ).toBeVisible();
  await phone.captureScreen('player-loop');
  await page.getByRole('radio', { name: 'Spectrum' }).click();
  await phone.pressButton('Zoom in');
  await phone.captureScreen('player-spectrogram');
  for (const tool of ['Loop', 'Metronome', 'Mix', 'Master']) {
    await phone.pressButton(new RegExp(`^${tool}:`));
    await phone.captureScreen(`player-sheet-${tool.toLowerCase()}`);
    await page.keyboard.press('Escape');
  }
});
