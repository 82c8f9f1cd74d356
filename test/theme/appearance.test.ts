import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

describe('the system appearance', () => {
  it('is set to the stored appearance at launch', async () => {
    const { device } = await renderApp({ settings: { appearance: 'light' } });

    expect(device.systemAppearance).toBe('light');
  });

  it('follows a change of the appearance setting', async () => {
    const { device } = await renderApp({ settings: { appearance: 'dark' } });
    await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

    await userEvent.press(await screen.findByRole('radio', { name: 'Light' }));

    expect(device.systemAppearance).toBe('light');
  });
});
