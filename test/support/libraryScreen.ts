import { act, screen, userEvent } from '@testing-library/react-native';

/** Presses a button and renders the result of the asynchronous work that it starts. */
export async function pressButton(label: string | RegExp) {
  await userEvent.press(await screen.findByLabelText(label));
  await act(async () => {});
}
