import { act, fireEvent, screen } from '@testing-library/react-native';

// Formik validates and submits in promises, which the asynchronous `act` waits for.

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
