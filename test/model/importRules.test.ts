import { createDefaultTitle } from '../../model/importRules';
import { validateTitle } from '../../model/song';

describe('createDefaultTitle', () => {
  it.each([
    ['Paper Moons.MP3', 'Paper Moons'],
    ['v1.2.final.aif', 'v1.2.final'],
    ['Cafe\u0301.m4a', 'Café'],
    ['.wav', 'Untitled song'],
    [`${'🎸'.repeat(130)}.wav`, '🎸'.repeat(120)],
  ])('derives a valid title from file name %#', (fileName, expectedTitle) => {
    expect(createDefaultTitle(fileName)).toBe(expectedTitle);
  });
});

describe('validateTitle', () => {
  it.each([
    ['one character', 'a', null],
    ['120 emoji', '🎸'.repeat(120), null],
    ['only spaces', '  ', 'Enter a title.'],
    ['121 characters', 'a'.repeat(121), 'Use 120 characters or fewer.'],
  ])('validates a title of %s', (_description, title, expectedMessage) => {
    expect(validateTitle(title)).toBe(expectedMessage);
  });
});
