import { isStemSilent } from '../../model/silence';

describe('isStemSilent', () => {
  it('treats separation residue as silence', () => {
    expect(isStemSilent(Uint8Array.of(0, 1, 7, 2))).toBe(true);
  });

  it('treats a single audible note as content', () => {
    const peaks = new Uint8Array(10_000).fill(40, 5000, 5002);

    expect(isStemSilent(peaks)).toBe(false);
  });
});
