import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../components/Banner';
import { TextField } from '../../components/TextField';
import { DarkThemeProvider } from '../support/DarkThemeProvider';

const options = { wrapper: DarkThemeProvider };
let announcements: string[];

beforeEach(() => {
  announcements = [];
  jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockImplementation(text => announcements.push(text));
});

describe('the screen reader', () => {
  it('announces a banner when it appears', () => {
    render(
      <Banner tone="error" icon="wifi-off" title="Offline" message="Connect" />,
      options,
    );

    expect(announcements).toEqual(['Offline. Connect']);
  });

  it('announces the error of a field once while the user types', () => {
    render(<TextField label="Title" value="a" />, options);

    screen.rerender(<TextField label="Title" value="ab" error="Too long" />);
    screen.rerender(<TextField label="Title" value="abc" error="Too long" />);

    expect(announcements).toEqual(['Too long']);
  });
});
