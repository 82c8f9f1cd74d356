import which from 'which';

/** Returns CHROMIUM_PATH, else Chromium or Chrome from PATH, else undefined for Playwright's own build. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(path => path !== null)
  );
}
