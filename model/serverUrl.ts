const SCHEME_PATTERN = /^[a-z]+:\/\//i;

// React Native's URL class accepts almost any text, so addresses are matched with a pattern.
const SERVER_URL_PATTERN =
  /^https?:\/\/([a-z0-9-]+(\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~-]+)*$/i;

/** Adds a missing scheme and removes trailing slashes. */
export function normalizeServerUrl(address: string): string {
  const text = address.trim();
  const url = SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  return url
    .replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
    .replace(/\/+$/, '');
}

/** Returns a message for the user, or null if the normalized url is valid. */
export function validateServerUrl(
  url: string,
  isHttpAllowed: boolean,
): string | null {
  if (!SERVER_URL_PATTERN.test(url)) {
    return 'Enter an address such as https://stems.example.org.';
  }
  return url.startsWith('http:') && !isHttpAllowed
    ? 'The address must start with https://, to keep your songs private.'
    : null;
}

export function removeScheme(url: string): string {
  return url.replace(SCHEME_PATTERN, '');
}
