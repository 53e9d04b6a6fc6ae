import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createBookingReplies } from '../../../../dev/testing/bookings';
import { createErrorReply, NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import createMemoryDevice from '../../../../dev/testing/createMemoryDevice';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import { createQuote, createSlot } from '../../../../dev/testing/quotes';
import renderApp, { ACCOUNT } from '../../../../dev/testing/renderApp';

const DETAILS = {
  countryName: 'Vietnam',
  name: 'Tourist visa',
  stayDayCount: 30,
  isMultipleEntry: false,
  documentKinds: ['passport', 'photo'],
  speed: 'normal',
  workingDayCount: 5,
  expectedDate: '2099-03-02',
  travelDate: '2099-03-10',
};
const PICKED = {
  status: 'picked',
  file: { uri: 'file://a.jpg', name: 'a.jpg', type: 'image/jpeg', size: 1000 },
};
const FILE_ROUTE = 'GET /bookings/booking-1/visa-files/0';

function createVisaQuote({
  body: {
    offerIds: [speed],
  },
}) {
  return createQuote({
    id: `quote-${speed}`,
    product: 'visa',
    details: { ...DETAILS, speed },
    sellPaise: 420_000,
    travellerSlots: [createSlot({ requiredFields: ['passport'] })],
  });
}

function openApplication(holdReply = NETWORK_FAILURE, account = ACCOUNT) {
  return renderApp({
    route: ['VisaApplication', { items: [{ offerIds: ['normal'] }, { offerIds: ['express'] }] }],
    device: createMemoryDevice({ pickResults: [PICKED, PICKED] }),
    replies: {
      'GET /me': account,
      'POST /quotes': createVisaQuote,
      'POST /uploads': {
        id: 'upload-1',
        fileName: 'a.jpg',
        contentType: 'image/jpeg',
        sizeBytes: 1000,
      },
      'POST /booking-groups': holdReply,
    },
  });
}

async function completeTraveller(passportExpiry = '01/01/2105') {
  await pressButton('Mr', 'radio');
  await typeText('First name', 'Rohan');
  await typeText('Last name', 'Iyer');
  await typeText('Passport number', 'Z1234567');
  await typeText('Passport expiry', passportExpiry);
  await pressButton('Continue');
}

async function completeDocuments() {
  for (const title of ['Add the passport', 'Add a photo']) {
    await pressButton(title);
    await pressButton('Files');
  }
  await waitFor(() => expect(screen.getAllByText('Uploaded')).toHaveLength(2));
  await pressButton('Continue');
}

function createVisaBooking(state, details) {
  return createBooking({
    product: 'visa',
    productState: state,
    details: { ...DETAILS, state, ...details },
  });
}

function openBooking(booking, replies) {
  return renderApp({
    route: ['BookingDetail', { bookingId: booking.id }],
    replies: { ...createBookingReplies(booking), ...replies },
  });
}

test('a passport that expires too soon stops the traveller step', async () => {
  await openApplication();

  await completeTraveller('01/06/2099');

  expect(await screen.findByText(/valid for at least 6 months/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 4: Travellers')).toBeOnTheScreen();
});

test('an agency that cannot book is told so before it uploads anything', async () => {
  const agency = { ...ACCOUNT.agency, kycStatus: 'pending_kyc' };

  await openApplication(NETWORK_FAILURE, { ...ACCOUNT, agency });

  await screen.findByLabelText('Step 2 of 4: Travellers');
  expect(screen.getByText(/^You can book once/)).toBeOnTheScreen();
});

test('a missing document stops the documents step', async () => {
  await openApplication();
  await completeTraveller();

  await pressButton('Continue');

  expect(await screen.findByText('Add a photo to continue.')).toBeOnTheScreen();
});

test('leaving an application with uploads asks first', async () => {
  await openApplication();
  await completeTraveller();
  await completeDocuments();
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Back');

  expect(await screen.findByText('Discard the uploaded documents?')).toBeOnTheScreen();
});

test('going back a step keeps the traveller', async () => {
  await openApplication();
  await completeTraveller();

  await pressButton('Back');

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Rohan');
});

test('the hold has the chosen speed and the uploads', async () => {
  const { api } = await openApplication();
  await completeTraveller();
  await completeDocuments();

  await pressButton(/^Express/, 'radio');
  await pressButton('Book');

  await waitFor(() => expect(api.listRequests('POST /booking-groups')).toHaveLength(1));
  expect(api.listRequests('POST /booking-groups')[0].body.items[0]).toMatchObject({
    quoteId: 'quote-express',
    extras: { documents: [{ passport: 'upload-1', photo: 'upload-1' }] },
  });
});

test('a field that the server refuses reopens its step', async () => {
  const fields = { 'items.0.travellers.0.passportNo': 'duplicate_passport' };
  await openApplication(createErrorReply(422, 'invalid_fields', { fields }));
  await completeTraveller();
  await completeDocuments();

  await pressButton('Book');

  expect(await screen.findByText(/Another traveller has this passport/)).toBeOnTheScreen();
});

test('Home shows the application’s state in place of Confirmed', async () => {
  const upcomingBookings = [createVisaBooking('in_review')];

  await renderApp({
    replies: { 'GET /home': { upcomingBookings, heldBookings: [], earnedPaise: 0 } },
  });

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(screen.queryByText('Confirmed')).toBeNull();
});

test('a rejected visa shows its reason', async () => {
  await openBooking(createVisaBooking('rejected', { rejectionReason: 'Earlier overstay' }));

  expect(await screen.findByText(/Earlier overstay/)).toBeOnTheScreen();
});

test('a visa that was opened before is shared without a connection', async () => {
  const booking = createVisaBooking('issued', { visaFileNames: ['visa.pdf'] });
  const { api, device } = await openBooking(booking, { [FILE_ROUTE]: { base64: 'JVBERg==' } });
  const shareFile = jest.spyOn(device.files, 'share');
  await pressButton('Open visa.pdf');
  api.replies[FILE_ROUTE] = NETWORK_FAILURE;

  await pressButton('Share visa.pdf');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith('bookings/booking-1/visas/0/visa.pdf'),
  );
});
