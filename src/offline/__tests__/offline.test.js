import { act, screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { createBooking, createBookingReplies } from '../../../dev/testing/bookings';
import { NETWORK_FAILURE } from '../../../dev/testing/createFakeApi';
import createMemoryDevice from '../../../dev/testing/createMemoryDevice';
import { pressButton } from '../../../dev/testing/interactions';
import renderApp from '../../../dev/testing/renderApp';
import { useSessionStore } from '../../store/session';

const DETAIL_ROUTE = ['BookingDetail', { bookingId: 'booking-1' }];
const HOUR_MS = 3_600_000;

const listSavedPaths = device => [...device.state.savedFiles.keys()];
const raiseEvent = (name, payload) =>
  act(async () => io.mock.results.at(-1).value.emit(name, payload));

/** Starts the app, and resolves once it has stored `booking` and set its reminders. */
async function syncBooking(booking, replies) {
  const app = await renderApp({ replies: { ...createBookingReplies(booking), ...replies } });
  await waitFor(() => expect(app.device.state.reminders).not.toEqual([]));
  return app;
}

async function restartOffline(device, route) {
  screen.unmount();
  device.setOnline(false);
  return renderApp({ device, route });
}

test('after an offline cold start, a booking that was never opened prints its ticket', async () => {
  const { device } = await syncBooking(createBooking());
  const { api } = await restartOffline(device, DETAIL_ROUTE);

  await pressButton('Print ticket');
  await pressButton('Open PDF');

  await waitFor(() =>
    expect(device.state.openedPaths).toEqual([expect.stringMatching(/Ticket-K7XQ2M\.pdf$/)]),
  );
  expect(api.requests).toEqual([]);
});

test('the print sheet stays open under the viewer, which iOS would dismiss with it', async () => {
  const { device } = await syncBooking(createBooking());
  await restartOffline(device, DETAIL_ROUTE);
  await pressButton('Print ticket');

  await pressButton('Open PDF');

  await waitFor(() => expect(device.state.openedPaths).toHaveLength(1));
  expect(await screen.findByRole('button', { name: 'Open PDF', busy: false })).toBeOnTheScreen();
});

test('offline, the list shows the stored bookings under the banner', async () => {
  const { device } = await syncBooking(createBooking());
  await restartOffline(device, ['Bookings']);

  await pressButton('Show list');

  expect(await screen.findByText('Delhi to Mumbai')).toBeOnTheScreen();
  expect(screen.getByText(/Saved bookings and tickets still open/)).toBeOnTheScreen();
});

test('an unreachable server gives a retry banner over the stored booking', async () => {
  const { api, device } = await syncBooking(createBooking());
  api.replies['GET /bookings/booking-1'] = NETWORK_FAILURE;
  await act(async () => device.pressReminder('booking-1'));

  await raiseEvent('booking:updated', { bookingId: 'booking-1' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('K7XQ2M')).toBeOnTheScreen();
});

test('only the next 7 days’ tickets are saved without being opened', async () => {
  const soon = createBooking({ id: 'soon', dayCount: 7 });
  const later = createBooking({ id: 'later', dayCount: 8 });

  const { device } = await renderApp({ replies: createBookingReplies(soon, later) });

  await waitFor(() =>
    expect(listSavedPaths(device)).toEqual([expect.stringMatching(/^bookings\/soon\/none\//)]),
  );
});

test('a saved ticket is replaced when the branding changes', async () => {
  const { api, device } = await syncBooking(createBooking({ dayCount: 5 }));
  api.replies['GET /agency/branding'] = { name: 'Mehta Holidays' };

  await raiseEvent('agency:updated');

  await waitFor(() =>
    expect([...device.state.savedFiles.values()]).toEqual([
      { html: expect.stringContaining('Mehta Holidays') },
    ]),
  );
});

test('reminders come for the trip, check-in and the free-cancellation deadline', async () => {
  const departsAt = Date.parse(createBooking().startsAt);
  const booking = createBooking({
    freeCancelUntil: new Date(departsAt - 72 * HOUR_MS).toISOString(),
  });
  const airlines = { items: [{ code: '6E', checkInUrl: 'https://airline.example' }] };

  const { device } = await syncBooking(booking, { 'GET /airlines': airlines });

  expect(
    device.state.reminders.map(({ title, at }) => [title, (departsAt - at) / HOUR_MS]),
  ).toEqual([
    ['Tomorrow: Delhi to Mumbai', 24],
    ['Web check-in is open: Delhi to Mumbai', 48],
    ['Free cancellation ends soon: Delhi to Mumbai', 96],
  ]);
});

test('a reminder moves when its booking does', async () => {
  const { api, device } = await syncBooking(createBooking());
  const movedBooking = createBooking({ dayCount: 25 });
  api.replies['GET /bookings/booking-1'] = movedBooking;

  await raiseEvent('booking:updated', { bookingId: 'booking-1' });

  await waitFor(() =>
    expect(device.state.reminders[0].at).toBe(Date.parse(movedBooking.startsAt) - 24 * HOUR_MS),
  );
});

test('a booking that was cancelled while the app was closed loses its reminders', async () => {
  const { device } = await syncBooking(createBooking());
  screen.unmount();

  await renderApp({
    device,
    replies: { 'GET /bookings/booking-1': createBooking({ status: 'refunded' }) },
  });

  await waitFor(() => expect(device.state.reminders).toEqual([]));
});

test('pressing a reminder opens its booking', async () => {
  const { device } = await syncBooking(createBooking());

  await act(async () => device.pressReminder('booking-1'));

  expect(await screen.findByText('K7XQ2M')).toBeOnTheScreen();
});

test('with notifications denied, tickets are still saved', async () => {
  const device = createMemoryDevice({ hasReminderPermission: false });

  await renderApp({ device, replies: createBookingReplies(createBooking({ dayCount: 5 })) });

  await waitFor(() => expect(listSavedPaths(device)).toHaveLength(1));
  expect(device.state.reminders).toEqual([]);
});

test('signing out erases the stored bookings, files and reminders', async () => {
  const { device } = await syncBooking(createBooking({ dayCount: 5 }));
  await waitFor(() => expect(listSavedPaths(device)).toHaveLength(1));

  await act(async () => useSessionStore.getState().endSession());

  expect([...device.state.storedItems.values()].join()).not.toContain('K7XQ2M');
  expect([listSavedPaths(device), device.state.reminders]).toEqual([[], []]);
});
