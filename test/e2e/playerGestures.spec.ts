import type { Page } from '@playwright/test';
import { expect, test } from '../support/phoneTest';
import {
  dragByTouch,
  expectSliderText,
  getButton,
  getPoint,
  getSlider,
  openLoadedPlayer,
  type Point,
  startTouchDrag,
} from '../support/playerPage';

const LOOP_MIX = { loopOn: true, loopStartMs: 15_000, loopEndMs: 30_000 };

test.use({ hasTouch: true });

/** Returns the horizontal path between two ratios of a slider's width. */
async function getPath(
  page: Page,
  sliderName: string,
  startRatio: number,
  endRatio: number,
): Promise<[Point, Point]> {
  const slider = getSlider(page, sliderName);
  return [await getPoint(slider, startRatio), await getPoint(slider, endRatio)];
}

async function tapSlider(page: Page, sliderName: string, ratio: number) {
  const { x, y } = await getPoint(getSlider(page, sliderName), ratio);
  await page.touchscreen.tap(x, y);
}

/** Drags a loop handle to a ratio of the timeline's width. */
async function dragHandle(page: Page, handleName: string, ratio: number) {
  const start = await getPoint(getSlider(page, handleName));
  const { x } = await getPoint(getSlider(page, 'Position'), ratio);
  await dragByTouch(page, [start, { x, y: start.y }]);
}

test.describe('fader', () => {
  test('moves by the distance dragged, wherever the drag starts', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page);

    await dragByTouch(page, await getPath(page, 'Bass volume', 0.4, 0.1));

    await expectSliderText(page, 'Bass volume', /^7\d%$/);
  });

  test('shows its value in place of its name during a drag', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page);

    await startTouchDrag(page, await getPath(page, 'Bass volume', 0.9, 0.4));

    await expect(getSlider(page, 'Bass volume')).toHaveText(/5\d%$/);
  });
});

test.describe('on a short phone', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    safeAreaInsets: { top: 24, bottom: 0 },
  });

  test('a vertical drag on a fader scrolls only the mixer', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page);
    const start = await getPoint(getSlider(page, 'Guitar volume'));

    await dragByTouch(page, [start, { x: start.x - 20, y: start.y - 140 }]);

    await expect(getSlider(page, 'Other volume')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Play')).toBeInViewport({ ratio: 1 });
    await expect(getSlider(page, 'Position')).toBeInViewport({ ratio: 1 });
    await expectSliderText(page, 'Guitar volume', '100%');
  });
});

test('the speed slider applies its value on release', async ({
  phone,
  page,
}) => {
  await openLoadedPlayer(phone, page);
  const liftFinger = await startTouchDrag(
    page,
    await getPath(page, 'Speed', 0.5, 0),
  );
  await expect(getButton(page, 'Reset speed')).toHaveText('0.50×');
  await expectSliderText(page, 'Speed', '1.00×');

  await liftFinger();

  await expectSliderText(page, 'Speed', '0.50×');
});

test.describe('timeline', () => {
  test('a tap seeks', async ({ phone, page }) => {
    await openLoadedPlayer(phone, page);

    await tapSlider(page, 'Position', 0.76);

    await expectSliderText(page, 'Position', '0:45 of 1:00');
  });

  test('a scrub previews the time, and seeks on release', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page);
    const liftFinger = await startTouchDrag(
      page,
      await getPath(page, 'Position', 0.1, 0.51),
    );
    await expect(page.getByText(/^0:30\.\d$/)).toBeVisible();
    await expectSliderText(page, 'Position', '0:00 of 1:00');

    await liftFinger();

    await expectSliderText(page, 'Position', '0:30 of 1:00');
  });

  test('dragging a handle moves that edge of the loop only', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page, { mix: LOOP_MIX });

    await dragHandle(page, 'Loop end', 0.81);

    await expectSliderText(page, 'Loop end', /^0:48\.\d$/);
    await expectSliderText(page, 'Loop start', '0:15.0');
    await expectSliderText(page, 'Position', '0:00 of 1:00');
  });

  test('a handle stops 500 ms before the other', async ({ phone, page }) => {
    await openLoadedPlayer(phone, page, { mix: LOOP_MIX });

    await dragHandle(page, 'Loop start', 0.9);

    await expectSliderText(page, 'Loop start', '0:29.5');
  });

  test('a handle lands on a beat when snapping is on', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page, {
      mix: { ...LOOP_MIX, loopSnapOn: true },
      analysis: { beatTimesMs: [15_000, 30_000, 45_000] },
    });

    await dragHandle(page, 'Loop end', 0.76);

    await expectSliderText(page, 'Loop end', '0:45.0');
  });

  test('a pinch zooms around the fingers', async ({ phone, page }) => {
    await openLoadedPlayer(phone, page);

    await dragByTouch(
      page,
      await getPath(page, 'Position', 0.4, 0),
      await getPath(page, 'Position', 0.6, 1),
    );

    await expect(getButton(page, 'Zoom out')).toBeEnabled();
    await expectSliderText(page, 'Position', '0:00 of 1:00');
    await tapSlider(page, 'Position', 0);
    await expectSliderText(page, 'Position', /^0:[12]\d of/);
  });

  test('a drag beside the playhead scrolls a zoomed timeline', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page);
    await phone.pressButton('Zoom in');

    await dragByTouch(page, await getPath(page, 'Position', 0.9, 0.2));

    await expectSliderText(page, 'Position', '0:00 of 1:00');
    await tapSlider(page, 'Position', 0);
    await expectSliderText(page, 'Position', '0:10 of 1:00');
  });

  test('a zoomed timeline follows the playhead', async ({ phone, page }) => {
    await openLoadedPlayer(phone, page, {
      mix: { loopStartMs: 22_000, loopEndMs: 50_000 },
    });
    await phone.pressButton('Zoom in');

    await getButton(page, 'Forward 5 seconds').click({ clickCount: 4 });

    const centre = await getPoint(getSlider(page, 'Position'));
    await expect
      .poll(async () => (await getPoint(getSlider(page, 'Loop start'))).x)
      .toBeLessThan(centre.x);
  });

  test('a two-second loop can be set by finger in a ten-minute song', async ({
    phone,
    page,
  }) => {
    await openLoadedPlayer(phone, page, {
      song: { durationMs: 600_000 },
      mix: {
        positionMs: 300_050,
        loopOn: true,
        loopStartMs: 298_300,
        loopEndMs: 301_800,
      },
    });
    await getButton(page, 'Zoom in').click({ clickCount: 4 });
    await expect(getButton(page, 'Zoom in')).toBeDisabled();

    await dragHandle(page, 'Loop start', 0.25);
    await dragHandle(page, 'Loop end', 0.75);

    await expectSliderText(page, 'Loop start', '4:59.0');
    await expectSliderText(page, 'Loop end', '5:01.0');
  });
});

test("a drag on the Chords screen's seek bar seeks", async ({
  phone,
  page,
}) => {
  await openLoadedPlayer(phone, page);
  await phone.pressButton('Chords');
  await expect(getButton(page, 'Zoom in')).toBeHidden();

  await dragByTouch(page, await getPath(page, 'Position', 0.1, 0.76));

  await expectSliderText(page, 'Position', '0:45 of 1:00');
});
