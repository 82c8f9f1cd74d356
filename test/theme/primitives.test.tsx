import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { Text, TextInput } from '../../theme/primitives';
import { darkTheme } from '../../theme/themes';
import { DarkThemeProvider } from '../support/DarkThemeProvider';

const options = { wrapper: DarkThemeProvider };

function getLineHeight(text: string) {
  return StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
}

afterEach(() => jest.restoreAllMocks());

describe('Text', () => {
  it('has the line height of its variant', () => {
    render(<Text $variant="detail">maj7</Text>, options);

    expect(getLineHeight('maj7')).toBe(18);
  });

  it('has no fixed line height with adjustsFontSizeToFit', () => {
    render(<Text adjustsFontSizeToFit>maj7</Text>, options);

    expect(getLineHeight('maj7')).toBeUndefined();
  });

  it.each([
    [undefined, 2],
    [1.3, 1.3],
  ])(
    'with maxFontSizeMultiplier %s limits the font scale to %s',
    (limit, expectedLimit) => {
      render(<Text maxFontSizeMultiplier={limit}>maj7</Text>, options);

      expect(screen.getByText('maj7')).toHaveProp(
        'maxFontSizeMultiplier',
        expectedLimit,
      );
    },
  );
});

describe('TextInput', () => {
  it('does not highlight selected text in the opaque accent on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    render(<TextInput aria-label="Title" />, options);

    expect(screen.getByLabelText('Title')).toHaveProp(
      'selectionColor',
      darkTheme.colors.inactive,
    );
  });
});
