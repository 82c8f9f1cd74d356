import { test as baseTest, expect, type Page } from '@playwright/test';
import type axe from 'axe-core';
import type {} from '../../dev/preview/phone';
import type { SimulationName } from '../../dev/preview/simulation';
import type { LibrarySeed, SongSeed } from '../fakes/seedLibrary';

const ANIMATION_DURATION_MS = 400;

export interface PhoneOptions {
  appearance: 'dark' | 'light';
  safeAreaInsets: { top: number; bottom: number };
  /** Console warnings and errors that the test provokes on purpose. */
  expectedConsolePattern: RegExp | null;
}

/** The app in the preview's phone page. It uses the fake server unless a test switches that off. */
export class Phone {
  constructor(
    private page: Page,
    private appearance: PhoneOptions['appearance'],
  ) {}

  async simulateCondition(name: SimulationName, value: boolean) {
    await this.page.evaluate(
      condition =>
        window.preview.simulation[condition.name].setValue(condition.value),
      { name, value },
    );
  }

  async seedLibrary(seed: LibrarySeed) {
    await this.page.evaluate(library => window.preview.seedLibrary(library), {
      ...seed,
      settings: { appearance: this.appearance, ...seed.settings },
    });
  }

  async startApp(seed: LibrarySeed = {}) {
    await this.seedLibrary(seed);
    await this.page.evaluate(() => window.preview.startApp());
  }

  /** Starts the app with one ready song, whose ID is song-1, and opens it in the Player. */
  async openSong(songSeed: SongSeed = {}, seed: LibrarySeed = {}) {
    await this.startApp({ ...seed, songs: [songSeed] });
    await this.page.getByText(songSeed.song?.title ?? 'Harbour Lights').click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Saves a screenshot of the current state and checks the state against WCAG AA. */
  async captureScreen(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    const { width } = this.page.viewportSize()!;
    await this.page.screenshot({
      path: `screenshots/${this.appearance}-${width}/${name}.png`,
    });
    expect.soft(await this.findAccessibilityViolations(), name).toEqual([]);
  }

  private async findAccessibilityViolations() {
    if (await this.page.evaluate(() => !('axe' in window))) {
      await this.page.addScriptTag({
        path: require.resolve('axe-core/axe.min.js'),
      });
    }
    const { violations } = await this.page.evaluate(() =>
      (window as unknown as { axe: typeof axe }).axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'],
        resultTypes: ['violations'],
        preload: false,
      }),
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  }
}

/** A browser test that fails on any console warning, console error or uncaught exception. */
export const test = baseTest.extend<PhoneOptions & { phone: Phone }>({
  appearance: ['dark', { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  expectedConsolePattern: [null, { option: true }],
  phone: async (
    { page, appearance, safeAreaInsets, expectedConsolePattern },
    runTest,
  ) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await page.goto('/phone.html?deferred');
    const phone = new Phone(page, appearance);
    await phone.simulateCondition('isServerFake', true);

    await runTest(phone);

    expect(
      messages.filter(message => !expectedConsolePattern?.test(message)),
    ).toEqual([]);
  },
});

export { expect };
