import { expect, test } from '../support/phoneTest';

for (const formatLabel of ['WAV', 'MP3 320']) {
  test(`a karaoke mix exported as ${formatLabel} is a playable file`, async ({
    phone,
    page,
  }) => {
    await phone.openSong({
      song: { durationMs: 10_000 },
      mix: { mutes: ['vocals'] },
    });
    await phone.pressButton('Export');
    await page.getByRole('radio', { name: formatLabel }).click();
    const download = page.waitForEvent('download');

    await phone.pressButton('Export');

    const durationSeconds = await page.evaluate(async url => {
      const content = await (await fetch(url)).arrayBuffer();
      const context = new OfflineAudioContext(2, 1, 44_100);
      return (await context.decodeAudioData(content)).duration;
    }, (await download).url());
    expect(durationSeconds).toBeCloseTo(10, 0);
  });
}
