import { normalizeServerUrl, validateServerUrl } from '../../model/serverUrl';

describe('server address', () => {
  it.each([
    [' stems.example.org ', 'https://stems.example.org'],
    ['HTTPS://example.org:8443/sixstem/', 'https://example.org:8443/sixstem'],
    ['https://[fd00::7]', 'https://[fd00::7]'],
  ])('accepts "%s" as %s', (address, expectedUrl) => {
    expect(normalizeServerUrl(address)).toBe(expectedUrl);
    expect(validateServerUrl(expectedUrl, false)).toBeNull();
  });

  it.each([
    '',
    'my server',
    'ftp://example.org',
    'user@example.org',
    'example.org?a=1',
    'example.org:port',
  ])('rejects "%s"', address => {
    expect(validateServerUrl(normalizeServerUrl(address), true)).toMatch(
      /^Enter an address/,
    );
  });

  it('accepts HTTP only where it is allowed', () => {
    const url = normalizeServerUrl('HTTP://192.168.1.7:8000');

    expect(validateServerUrl(url, true)).toBeNull();
    expect(validateServerUrl(url, false)).toMatch(/must start with https/);
  });
});
