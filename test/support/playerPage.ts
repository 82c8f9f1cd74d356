import type { Locator, Page } from '@playwright/test';
import type { SongSeed } from '../fakes/seedLibrary';
import { expect, type Phone } from './phoneTest';

const MOVE_STEP_COUNT = 20;

export interface Point {
  x: number;
  y: number;
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getSlider(page: Page, name: string) {
  return page.getByRole('slider', { name, exact: true });
}

/** Opens a song in the Player and waits until it can be played. */
export async function openLoadedPlayer(
  phone: Phone,
  page: Page,
  songSeed: SongSeed = {},
) {
  await phone.openSong(songSeed, { sampleRate: 8000 });
  await expect(getButton(page, 'Play')).toBeEnabled();
}

export async function dismissSheet(page: Page) {
  await getButton(page, 'Dismiss').click({ position: { x: 8, y: 8 } });
}

export async function expectSliderText(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await expect(getSlider(page, name)).toHaveAttribute('aria-valuetext', text);
}

/** Returns the point at xRatio of the element's width and yRatio of its height. */
export async function getPoint(element: Locator, xRatio = 0.5, yRatio = 0.5) {
  await (await element.elementHandle())!.waitForElementState('stable');
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + xRatio * width, y: y + yRatio * height };
}

/** Moves one finger along each path, and returns the function that lifts them. */
export async function startTouchDrag(page: Page, ...paths: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const progress = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end]) => ({
        x: start.x + progress * (end.x - start.x),
        y: start.y + progress * (end.y - start.y),
      })),
    });
  }
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}

export async function dragByTouch(page: Page, ...paths: [Point, Point][]) {
  const liftFingers = await startTouchDrag(page, ...paths);
  await liftFingers();
}
