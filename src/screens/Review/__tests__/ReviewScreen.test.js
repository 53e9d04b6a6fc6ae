import { screen, waitFor, within } from '@testing-library/react-native';

import { createErrorReply, NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import { createHeldGroup, createQuote, createSlot } from '../../../../dev/testing/quotes';
import renderApp, { ACCOUNT } from '../../../../dev/testing/renderApp';

const HOLD_ROUTE = 'POST /booking-groups';

async function renderReview(replies) {
  const { api } = await renderApp({
    route: ['Review', { product: 'flight', criteria: {}, items: [{ offerIds: ['offer-1'] }] }],
    replies: {
      'POST /quotes': createQuote(),
      [HOLD_ROUTE]: createHeldGroup(),
      'GET /booking-groups/group-1': createHeldGroup(),
      ...replies,
    },
  });
  await screen.findAllByLabelText('First name');
  return api;
}

async function bookTraveller(lastName = 'Iyer') {
  await pressButton('Mr', 'radio');
  await typeText('First name', ' Rohan  Kumar ');
  await typeText('Last name', lastName);
  await pressButton('Book');
}

const createReplySequence =
  (...replies) =>
  () =>
    replies.shift();

test('shows the selling price with the default markup', async () => {
  await renderReview();

  expect(within(screen.getByLabelText('Selling price')).getByText('₹4,200')).toBeOnTheScreen();
});

test('holds with the normalised traveller and the expected net', async () => {
  const api = await renderReview();

  await bookTraveller();

  await screen.findByRole('button', { name: 'Swipe to pay ₹4,000' });
  expect(api.listRequests(HOLD_ROUTE)[0].body.items[0]).toMatchObject({
    expectedNetPaise: 400_000,
    travellers: [{ firstName: 'Rohan Kumar', lastName: 'Iyer', gender: 'male' }],
  });
});

test('an initial as last name is stopped in the form, with advice', async () => {
  const api = await renderReview();

  await bookTraveller('K');

  expect(await screen.findByText(/Spell out an initial/)).toBeOnTheScreen();
  expect(api.listRequests(HOLD_ROUTE)).toEqual([]);
});

test('a field error from the server appears under its field', async () => {
  const fields = { 'contact.mobile': 'invalid_mobile' };
  await renderReview({ [HOLD_ROUTE]: createErrorReply(422, 'invalid_fields', { fields }) });

  await bookTraveller();

  expect(await screen.findByText(/10-digit mobile number/)).toBeOnTheScreen();
});

test('a hold whose outcome is unknown is repeated with the same key', async () => {
  const api = await renderReview({
    [HOLD_ROUTE]: createReplySequence(NETWORK_FAILURE, createHeldGroup()),
  });
  await bookTraveller();
  await screen.findByText(/can’t reach Safardesk/);

  await pressButton('Book');

  await waitFor(() => expect(api.listRequests(HOLD_ROUTE)).toHaveLength(2));
  const [firstKey, secondKey] = api
    .listRequests(HOLD_ROUTE)
    .map(request => request.headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
});

test('a changed fare is held only after it is accepted', async () => {
  const quote = createQuote({ id: 'quote-2', netPaise: 445_000 });
  const api = await renderReview({
    [HOLD_ROUTE]: createReplySequence(
      createErrorReply(409, 'fare_changed', { itemIndex: 0, quote }),
      createHeldGroup(),
    ),
  });
  await bookTraveller();
  await screen.findByText('+ ₹450');

  await pressButton('Accept and book');

  await waitFor(() => expect(api.listRequests(HOLD_ROUTE)).toHaveLength(2));
  expect(api.listRequests(HOLD_ROUTE)[1].body.items[0].expectedNetPaise).toBe(445_000);
});

test('a fare change in customer view shows the difference in the selling price', async () => {
  const quote = createQuote({ id: 'quote-2', netPaise: 440_000, markupPaise: 22_000 });
  await renderReview({
    [HOLD_ROUTE]: createErrorReply(409, 'fare_changed', { itemIndex: 0, quote }),
  });
  await pressButton('Turn on customer view');

  await bookTraveller();

  expect(await screen.findByLabelText('Difference')).toHaveTextContent('Difference+ ₹420');
});

test('a markup typed as a percentage changes the selling price', async () => {
  await renderReview();

  await pressButton('Edit markup');
  await pressButton('Percent of net', 'radio');
  await typeText('Markup percent', '7.5%');
  await pressButton('Save markup');

  expect(
    await within(screen.getByLabelText('Selling price')).findByText('₹4,300'),
  ).toBeOnTheScreen();
});

test('an add-on’s price names its traveller when there are several', async () => {
  const meal = {
    kind: 'meal',
    code: 'VEG',
    label: 'Biryani',
    pricePaise: 45_000,
    partIndex: 0,
    segmentIndex: 0,
  };
  await renderReview({
    'POST /quotes': createQuote({ travellerSlots: [createSlot(), createSlot()], addOns: [meal] }),
  });
  await pressButton('Meal, Add');
  await pressButton('Adult 2', 'radio');

  await pressButton(/Biryani/, 'radio');
  await pressButton('Done');

  expect(await screen.findByLabelText('Biryani · Adult 2')).toHaveTextContent(/₹450/);
});

test('a corporate booker must give a GSTIN', async () => {
  await renderReview({ 'GET /me': { ...ACCOUNT, user: { ...ACCOUNT.user, role: 'corporate' } } });

  await bookTraveller();

  expect(await screen.findByText(/Enter the 15-character GSTIN/)).toBeOnTheScreen();
});
