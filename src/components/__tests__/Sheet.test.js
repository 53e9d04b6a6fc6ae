import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createBooking, createBookingReplies } from '../../../dev/testing/bookings';
import { pressButton } from '../../../dev/testing/interactions';
import renderApp from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/RootNavigator';

const querySheetTitle = name =>
  screen.queryByRole('heading', { name, includeHiddenElements: true });

async function openCheckInSheet() {
  const app = await renderApp({
    route: ['HotelSearch'],
    replies: createBookingReplies(createBooking()),
  });
  await pressButton(/^Check-in, /);
  return app;
}

function dragDown(element, distance) {
  fireEvent(element, 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(element, 'responderRelease', { nativeEvent: { pageY: 300 + distance } });
}

test('Android’s back button closes the sheet and keeps its screen', async () => {
  await openCheckInSheet();

  fireEvent(querySheetTitle('Check-in'), 'requestClose');

  expect(querySheetTitle('Check-in')).toBeNull();
  expect(navigationRef.getCurrentRoute().name).toBe('HotelSearch');
});

test('VoiceOver’s escape gesture closes the sheet', async () => {
  await openCheckInSheet();

  fireEvent(querySheetTitle('Check-in'), 'accessibilityEscape');

  expect(querySheetTitle('Check-in')).toBeNull();
});

test('a long drag down closes the sheet', async () => {
  await openCheckInSheet();

  dragDown(querySheetTitle('Check-in'), 120);

  expect(querySheetTitle('Check-in')).toBeNull();
});

test('a short drag down leaves the sheet open', async () => {
  await openCheckInSheet();

  dragDown(querySheetTitle('Check-in'), 30);

  expect(querySheetTitle('Check-in')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp({ route: ['HotelSearch'] });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/^Check-in, /);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('on iOS, a sheet that replaces another is presented in a later frame', async () => {
  await openCheckInSheet();

  fireEvent.press(screen.getAllByRole('button', { name: /, \d+ \w+ \d{4}/, disabled: false })[0]);

  expect([querySheetTitle('Check-in'), querySheetTitle('Check-out')]).toEqual([null, null]);
  expect(await screen.findByRole('heading', { name: 'Check-out' })).toBeOnTheScreen();
});

test('a sheet does not cover the booking that a reminder opens', async () => {
  const { device } = await openCheckInSheet();

  await act(async () => device.pressReminder('booking-1'));

  expect(await screen.findByText('K7XQ2M')).toBeOnTheScreen();
  expect(querySheetTitle('Check-in')).toBeNull();
});
