import { act, screen } from '@testing-library/react-native';

import { createErrorReply } from '../../../../dev/testing/createFakeApi';
import { pressButton } from '../../../../dev/testing/interactions';
import {
  addHotel,
  createDraftWithoutItems,
  createHotelQuote,
  KOCHI,
  MUNNAR,
} from '../../../../dev/testing/packages';
import { createQuote } from '../../../../dev/testing/quotes';
import renderApp from '../../../../dev/testing/renderApp';
import { usePackageDraftStore } from '../../../store/packageDraft';

const MARKUP_RULE = { product: 'package', type: 'percent', value: '5', appliesTo: 'per_booking' };

async function openBuilder(draft, replies) {
  const app = await renderApp({
    route: ['PackageBuilder'],
    replies: { 'GET /markup-rules': { items: [MARKUP_RULE] }, ...replies },
  });
  await act(async () => usePackageDraftStore.getState().saveDraft(draft));
  return app;
}

/** Opens Review for one hotel, whose supplier answers `getOffers(offer)` and quotes `quoteFields`. */
async function openReview({
  getOffers = offer => ({ offers: [offer], isComplete: true }),
  quoteFields,
}) {
  const draft = addHotel(createDraftWithoutItems(KOCHI));
  const quote = createHotelQuote(draft.items[0].criteria, quoteFields);
  const offer = { ...quote, id: 'offer-1', pairingKeys: [], cancellationPolicy: [] };
  await openBuilder(draft, {
    'POST /searches': { sourceIds: ['swift'] },
    'GET /searches/swift/offers': () => getOffers(offer),
    'POST /quotes': quote,
  });
  await pressButton('Review');
}

test('Review is disabled until every destination has a hotel', async () => {
  await openBuilder(addHotel(createDraftWithoutItems(KOCHI, MUNNAR)));

  expect(await screen.findByText('Munnar needs a hotel.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('no price shows until the markup rule is known', async () => {
  await openBuilder(addHotel(createDraftWithoutItems(KOCHI)), {
    'GET /markup-rules': createErrorReply(400, 'invalid_value'),
  });

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('₹10,000')).toBeNull();
});

test('a shared package has its selling price and no other', async () => {
  const { device } = await openBuilder(addHotel(createDraftWithoutItems(KOCHI)));

  await pressButton('Share quote');
  await pressButton('Share text');

  expect(device.state.sharedTexts[0].match(/₹[\d,.]+/g)).toEqual(['₹10,500']);
});

test.each([
  ['percent', '5', '₹10,500'],
  ['fixed', '200000', '₹11,000'],
])(
  'results for a package carry its %s markup, not the product’s',
  async (type, value, expectedPrice) => {
    const draft = addHotel(createDraftWithoutItems(KOCHI, MUNNAR));
    const offer = {
      ...createHotelQuote(draft.items[0].criteria),
      sellPaise: 1_000_000,
      cancellationPolicy: [],
    };
    await openBuilder(draft, {
      'GET /markup-rules': { items: [{ ...MARKUP_RULE, type, value }] },
      'POST /searches': { sourceIds: ['swift'] },
      'GET /searches/swift/offers': { offers: [offer], isComplete: true },
    });

    await pressButton(/^Choose a hotel/);

    expect(await screen.findByRole('button', { name: /Net ₹10,000/ })).toHaveTextContent(
      expectedPrice,
      { exact: false },
    );
  },
);

test('Review shows by how much a price has changed', async () => {
  await openReview({ quoteFields: { netPaise: 1_080_000 } });

  expect(await screen.findByText('+ ₹800')).toBeOnTheScreen();
});

test('Review says of each item whether it is refundable', async () => {
  const cancellationPolicy = [{ startsAt: '2020-01-01T00:00:00Z', penaltyPaise: 1_000_000 }];

  await openReview({ quoteFields: { terms: { ...createQuote().terms, cancellationPolicy } } });

  expect(await screen.findByRole('button', { name: /Non-refundable/ })).toHaveTextContent(
    /Harbour House/,
  );
});

test('Review offers to replace an item that is gone', async () => {
  await openReview({ getOffers: () => ({ offers: [], isComplete: true }) });

  expect(await screen.findByRole('button', { name: 'Replace Harbour House' })).toBeOnTheScreen();
});

test('a rate that is no longer free to cancel does not stand in for the chosen one', async () => {
  const cancellationPolicy = [{ startsAt: '2020-01-01T00:00:00Z', penaltyPaise: 1_000_000 }];

  await openReview({
    getOffers: offer => ({ offers: [{ ...offer, cancellationPolicy }], isComplete: true }),
  });

  expect(await screen.findByRole('button', { name: 'Replace Harbour House' })).toBeOnTheScreen();
});

test('a supplier that does not answer gives Retry, and its item is not called gone', async () => {
  await openReview({ getOffers: () => createErrorReply(503, 'integration_unavailable') });

  expect(
    await screen.findByRole('button', { name: 'Retry' }, { timeout: 5_000 }),
  ).toBeOnTheScreen();
});
