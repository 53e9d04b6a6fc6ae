import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createErrorReply, NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { createHeldGroup, createQuote } from '../../../../dev/testing/quotes';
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
  await screen.findByLabelText('First name');
  return api;
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function bookTraveller(lastName = 'Iyer') {
  fireEvent.press(screen.getByRole('radio', { name: 'Mr' }));
  fireEvent.changeText(screen.getByLabelText('First name'), ' Rohan  Kumar ');
  fireEvent.changeText(screen.getByLabelText('Last name'), lastName);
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
  fireEvent.press(screen.getByRole('radio', { name: 'Percent of net' }));
  fireEvent.changeText(screen.getByLabelText('Markup percent'), '7.5%');
  await pressButton('Save markup');

  expect(
    await within(screen.getByLabelText('Selling price')).findByText('₹4,300'),
  ).toBeOnTheScreen();
});

test('a corporate booker must give a GSTIN', async () => {
  await renderReview({ 'GET /me': { ...ACCOUNT, user: { ...ACCOUNT.user, role: 'corporate' } } });

  await bookTraveller();

  expect(await screen.findByText(/Enter the 15-character GSTIN/)).toBeOnTheScreen();
});
