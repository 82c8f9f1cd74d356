import { render, screen, userEvent } from '@testing-library/react-native';
import App from '../App';
import { createFakeServices } from './fakes/createFakeServices';
import { seedLibrary } from './fakes/seedLibrary';

describe('App', () => {
  it('opens the stored library when loading is retried after a read error', async () => {
    const services = createFakeServices();
    await seedLibrary(services, { songs: [{ hasFiles: false }] });
    jest
      .spyOn(services.stateStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Database is locked'));
    jest.spyOn(console, 'error').mockImplementation();
    render(<App services={services} />);

    await userEvent.press(
      await screen.findByRole('button', { name: 'Try again' }),
    );

    expect(await screen.findByText('Harbour Lights')).toBeOnTheScreen();
  });
});
