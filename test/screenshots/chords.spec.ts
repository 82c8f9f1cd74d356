import type { Page } from '@playwright/test';
import { createChordEvent, createChordEvents } from '../support/chordFixtures';
import { expect, test } from '../support/phoneTest';

const LONG_TITLE = 'A very long title for a song that goes on '
  .repeat(3)
  .slice(0, 120);

async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('chord timeline', async ({ phone, page }) => {
  await phone.openSong({ mix: { positionMs: 11_400 } });
  await phone.captureScreen('chords-strip');
  await phone.pressButton('Chords');
  await phone.captureScreen('chords-guitar');

  await phone.pressButton('Loop between two chords');
  await phone.pressButton(/^Now: A minor seventh/);
  await phone.captureScreen('chords-loop-selection');
  await phone.pressButton(/^C major at 0:15/);
  await phone.captureScreen('chords-loop');
  await phone.pressButton('Turn loop off');

  await chooseOption(page, 'Piano');
  await phone.captureScreen('chords-piano');
  await phone.pressButton('More for A minor seventh at 0:10');
  await phone.captureScreen('chords-inversions');
  await phone.pressButton('Done');

  await page.getByTestId('chord-timeline').hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByText('Back to current chord')).toBeVisible();
  await phone.captureScreen('chords-scrolled-away');
});

test('long symbols, high barres and no diagram', async ({ phone, page }) => {
  await phone.openSong({
    song: { title: LONG_TITLE, key: 'Eb minor' },
    mix: { positionMs: 3000 },
    analysis: {
      chords: createChordEvents('Ebm9 F#m7b5 C#m7b5/G Bbmaj7 Ebm/Db G7alt B13'),
    },
  });
  await phone.captureScreen('chords-strip-long');
  await phone.pressButton('Chords');
  await phone.captureScreen('chords-guitar-long');
  await chooseOption(page, 'Piano');
  await phone.captureScreen('chords-piano-long');
  await phone.pressButton('Back');
  await phone.captureScreen('chords-strip-piano');
});

test('capo, positions and corrections', async ({ phone, page }) => {
  await phone.openSong({
    song: { key: 'Bb major' },
    mix: { positionMs: 3000 },
    analysis: { chords: createChordEvents('Bb F/A Gm7 Eb Bb F/A Gm7 Eb') },
  });
  await phone.pressButton('Chords');
  await phone.pressButton('Chord options');
  await phone.captureScreen('chords-options');
  await phone.pressButton('Use the suggestion');
  await phone.pressButton('Done');
  await phone.captureScreen('chords-capo');

  await phone.pressButton('More for E minor seventh at 0:04');
  await phone.pressButton('Correct chord');
  await chooseOption(page, 'B');
  await phone.captureScreen('chords-correction');
  await phone.pressButton('Save');
  await phone.pressButton('More for B minor seventh at 0:04');
  await phone.captureScreen('chords-positions');
  await phone.pressButton('Done');

  await phone.pressButton('Chord options');
  await page.getByRole('switch', { name: 'Left-handed' }).click();
  await phone.pressButton('Undo all');
  await phone.captureScreen('chords-undo-all');
  await phone.pressButton('Cancel');
  await phone.pressButton('Done');
  await phone.captureScreen('chords-left-handed');
  await phone.pressButton('Back');
  await phone.captureScreen('chords-strip-capo');
});

test('no chords', async ({ phone, page }) => {
  await phone.openSong({ song: { key: null }, analysis: { chords: [] } });
  await phone.captureScreen('chords-strip-hidden');
  await phone.pressButton('Chords');
  await expect(page.getByText('No chords detected')).toBeVisible();
  await phone.captureScreen('chords-empty');
});

test('before the first chord', async ({ phone }) => {
  await phone.openSong({
    mix: { positionMs: 2000 },
    analysis: {
      chords: [
        createChordEvent('G7alt', 5000, 9000),
        createChordEvent('Cm', 9000, 15_000),
      ],
    },
  });
  await phone.captureScreen('chords-strip-rest');
  await phone.pressButton('Chords');
  await phone.pressButton(/^G 7alt/);
  await phone.captureScreen('chords-no-diagram');
  await phone.pressButton('Back');
  await phone.captureScreen('chords-strip-no-diagram');
});
