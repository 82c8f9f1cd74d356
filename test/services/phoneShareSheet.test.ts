import type { ShareOptions } from 'react-native-share';
import { createPhoneShareSheet } from '../../services/phone/shareSheet';

/** Shares paths through a sheet that the user dismisses, and returns the library's options. */
async function shareAndDismiss(paths: string[]) {
  let sharedOptions: ShareOptions = {};
  const share = {
    async open(options: ShareOptions) {
      sharedOptions = options;
      if (options.failOnCancel ?? true) {
        throw new Error('User did not share');
      }
      return { success: false, message: '', dismissedAction: true };
    },
  };
  const cacheFiles = { getAbsolutePath: (path: string) => `/cache/${path}` };
  await createPhoneShareSheet(share, cacheFiles).shareFiles(paths);
  return sharedOptions;
}

describe('the phone share sheet', () => {
  it('offers several files in one sheet', async () => {
    const { urls } = await shareAndDismiss(['a.wav', 'b.wav']);
    expect(urls).toEqual(['file:///cache/a.wav', 'file:///cache/b.wav']);
  });

  it('percent-encodes a file name', async () => {
    const { url } = await shareAndDismiss(["1/It's 100% é (F#m).wav"]);
    expect(url).toBe('file:///cache/1/It%27s%20100%25%20%C3%A9%20(F%23m).wav');
  });
});
