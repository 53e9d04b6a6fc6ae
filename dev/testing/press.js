import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and lets the updates that follow at once finish. */
export default async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
