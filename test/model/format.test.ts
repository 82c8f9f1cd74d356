import { formatAccidentals, formatBytes, formatTime } from '../../model/format';

it.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [900_000, '15:00'],
])('formats %i ms as %s', (timeMs, expected) => {
  expect(formatTime(timeMs)).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [9_840_000, '9.8 MB'],
  [280_400_000, '280 MB'],
  [18_200_000_000, '18.2 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

it.each([
  ['Bb major', 'B♭ major'],
  ['C#m7b5/G', 'C♯m7♭5/G'],
  ['Bbb', 'B♭♭'],
  ['Bdim', 'Bdim'],
])('formats the accidentals of %s as %s', (text, expected) => {
  expect(formatAccidentals(text)).toBe(expected);
});
