import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getField,
  getFutureDate,
  getGroup,
  getText,
  openApp,
  test,
} from './support/app';
import {
  getFlightCards,
  openFlightReview,
  searchFlights,
  selectFare,
  waitForAllFlights,
} from './support/flights';
import { ADULT, bookAndPay, fillTraveller, swipeToPay } from './support/review';
import {
  changePrice,
  createFlightScope,
  deleteRule,
  failCalls,
  listOrders,
  refuseCalls,
  setFare,
  setSearchLatency,
} from './support/sandbox';

const PASSPORT = { dob: '01/05/1990', passportNo: 'Z1234567', passportExpiry: '01/01/2040' };

// Each test has its own route and date, which scope its sandbox rules.

let agency;

test.beforeEach(async ({ page }) => {
  agency = await createAgency({ balancePaise: 50_000_000 });
  await openApp(page, agency);
});

async function getOrder() {
  const orders = await listOrders({ email: agency.email });
  expect(orders).toHaveLength(1);
  return orders[0];
}

const listRoutes = order =>
  order.details.journeys.map(
    ({ segments }) => `${segments[0].departure.airportCode}-${segments.at(-1).arrival.airportCode}`,
  );

test('a one-way flight is booked for an adult and an infant', async ({ page }) => {
  await openFlightReview(page, createLeg('BLR', 'CCU', 11), { travellers: ['Infants'] });
  await fillTraveller(page, 'Adult 1', ADULT);
  const infant = { title: 'Miss', firstName: 'Tara', lastName: 'Iyer', dob: getFutureDate(-200) };
  await fillTraveller(page, 'Infant 1', infant);

  await bookAndPay(page);

  await expect(getText(page, (await getOrder()).pnr)).toBeVisible();
});

test('a domestic return is chosen each way under a running total', async ({ page }) => {
  const leg = createLeg('BLR', 'CCU', 12);
  await setFare({ scope: createFlightScope(leg), netPaise: 410_000 });
  await searchFlights(page, leg, { returnDate: getFutureDate(15) });

  await selectFare(page);
  await getButton(page, 'Next flight').click();
  await selectFare(page);
  await expect(getText(page, '₹8,200', { exact: true })).toBeVisible();
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await bookAndPay(page);

  expect(listRoutes(await getOrder())).toEqual(['BLR-CCU', 'CCU-BLR']);
});

test('the outbound flight stays chosen when the return moves to another day', async ({ page }) => {
  await searchFlights(page, createLeg('DEL', 'CCU', 22), { returnDate: getFutureDate(26) });
  await selectFare(page);
  await getButton(page, 'Next flight').click();
  const response = page.waitForResponse(/\/api\/searches$/);

  await page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').last().click();

  await response;
  await waitForAllFlights(page);
  await expect(getText(page, '1 of 2 flights chosen')).toBeVisible();
});

test('a return from two suppliers is two bookings paid together', async ({ page }) => {
  await searchFlights(page, createLeg('BLR', 'CCU', 13), { returnDate: getFutureDate(16) });
  await selectFare(page, 'Regular');
  await getButton(page, 'Next flight').click();
  await selectFare(page, 'Retail');
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);

  await bookAndPay(page);

  const orders = await listOrders({ email: agency.email });
  expect(orders.map(order => `${order.supplierId} ${order.state}`).sort()).toEqual([
    'atlas confirmed',
    'swift confirmed',
  ]);
});

test('an international return is one card and one booking', async ({ page }) => {
  await searchFlights(page, createLeg('DEL', 'SIN', 14), { returnDate: getFutureDate(20) });
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', { ...ADULT, ...PASSPORT });

  await bookAndPay(page);

  expect(listRoutes(await getOrder())).toEqual(['DEL-SIN', 'SIN-DEL']);
});

test('a multi-city trip books every leg', async ({ page }) => {
  const legs = [
    createLeg('HYD', 'JAI', 15),
    createLeg('JAI', 'BOM', 17),
    createLeg('BOM', 'COK', 19),
  ];
  await searchFlights(page, legs);
  for (const step of ['Next flight', 'Next flight', 'Continue']) {
    await selectFare(page);
    await getButton(page, step).click();
  }
  await fillTraveller(page, 'Adult 1', ADULT);

  await bookAndPay(page);

  expect(listRoutes(await getOrder())).toEqual(['HYD-JAI', 'JAI-BOM', 'BOM-COK']);
});

test('a seat, a meal, baggage and insurance reach the supplier', async ({ page }) => {
  await openFlightReview(page, createLeg('BLR', 'CCU', 16));
  await fillTraveller(page, 'Adult 1', ADULT);
  const choices = {
    Seat: page.getByRole('checkbox', { name: /^Seat .*₹250$/ }).first(),
    Meal: page.getByRole('radio', { name: /Jain meal/ }),
    Baggage: page.getByRole('radio', { name: /Extra 5 kg/ }),
    Insurance: page.getByRole('radio', { name: /Travel insurance/ }),
  };
  for (const [kind, choice] of Object.entries(choices)) {
    await getButton(page, `${kind}, Add`).click();
    await choice.click();
    await getButton(page, 'Done').click();
  }

  await bookAndPay(page);

  const { addOns } = (await getOrder()).request;
  expect(addOns.map(({ code }) => code.split(':')[0]).sort()).toEqual([
    'baggage',
    'insurance',
    'meal',
    'seat',
  ]);
});

test('an opened flight stays in view when the one above it closes', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await searchFlights(page, createLeg('DEL', 'HYD', 21));
  await waitForAllFlights(page);
  await getFlightCards(page, /\+\d\sfares/)
    .first()
    .click();

  await getFlightCards(page, /\+\d\sfares/)
    .first()
    .click();

  await expect(
    page.getByRole('radiogroup', { name: 'Fares' }).getByRole('radio').first(),
  ).toBeInViewport();
});

test('GST details reach the airline', async ({ page }) => {
  await openFlightReview(page, createLeg('BLR', 'CCU', 23));
  await fillTraveller(page, 'Adult 1', ADULT);
  await page.getByRole('checkbox', { name: /Claim GST input credit/ }).click();
  const fields = {
    GSTIN: '27aapfu0939f1zv',
    'Company name': 'Iyer Textiles',
    'Company address': '4 Marine Drive, Mumbai',
    'Company mobile': '98765 43210',
    'Company e-mail': 'accounts@example.com',
  };
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }

  await bookAndPay(page);

  expect((await getOrder()).request.gst.gstin).toBe('27AAPFU0939F1ZV');
});

test('a fare change shows the difference and books once accepted', async ({ page }) => {
  const leg = createLeg('BLR', 'CCU', 17);
  await setFare({ scope: createFlightScope(leg), netPaise: 500_000 });
  await changePrice({ scope: { email: agency.email }, deltaPaise: 35_000 });
  await openFlightReview(page, leg);
  await fillTraveller(page, 'Adult 1', ADULT);

  await getButton(page, 'Book').click();
  await expect(getGroup(page, 'Difference')).toContainText('+ ₹350');
  await getButton(page, 'Accept and book').click();
  await swipeToPay(page);

  await expect(page.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
  expect((await getOrder()).chargedPaise).toBe(535_000);
});

test('a sold-out fare leads to fresh results and keeps the travellers', async ({ page }) => {
  await refuseCalls({ scope: { email: agency.email }, operation: 'create_order', count: 1 });
  await openFlightReview(page, createLeg('BLR', 'CCU', 18));
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();

  await getButton(page, 'See fresh results').click();
  await selectFare(page, 'Retail');
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'First name')).toHaveValue('Rohan');
});

test('a failed supplier hides no other’s flights, and can be retried', async ({ page }) => {
  const leg = createLeg('BLR', 'CCU', 19);
  const scope = { ...createFlightScope(leg), supplierId: 'atlas' };
  const ruleId = await failCalls({ scope, operation: 'search_offers' });
  await searchFlights(page, leg);
  await expect(getText(page, '1 source did not answer')).toBeVisible();
  await expect(getFlightCards(page).first()).toBeVisible();

  await deleteRule(ruleId);
  await getButton(page, 'Retry').click();

  await selectFare(page, 'Retail');
  await expect(getText(page, '1 source did not answer')).toBeHidden();
});

test('the first flights are on screen before a 5 s supplier answers', async ({ page }) => {
  const leg = createLeg('BLR', 'CCU', 20);
  await setSearchLatency({ scope: { ...createFlightScope(leg), supplierId: 'atlas' }, seconds: 5 });

  await searchFlights(page, leg);

  await expect(getText(page, /^\d+ flights · 1 more source loading$/)).toBeVisible();
  await expect(getFlightCards(page).first()).toBeVisible();
});

test('the date strip shows the lowest fare of a day that was searched', async ({ page }) => {
  const leg = createLeg('PAT', 'HYD', 21);
  await setFare({ scope: createFlightScope(leg), netPaise: 399_000 });
  await searchFlights(page, leg);
  await waitForAllFlights(page);
  const days = page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio');

  await days.nth(8).click();

  await expect(days.nth(6)).toContainText('₹3,990');
});

test('a series fare offers no add-on or GST claim, and has the airline’s PNR', async ({ page }) => {
  // The development seed has this block of seats on each of the coming 45 days.
  await searchFlights(page, createLeg('DEL', 'BOM', 22));
  await selectFare(page, 'Series', 'QP 1128');
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await expect(getButton(page, 'Seat, Add')).toBeHidden();
  await expect(getGroup(page, 'GST details')).toBeHidden();

  await bookAndPay(page);

  await expect(getText(page, /^[A-Z2-9]{6}$/)).toBeVisible();
  expect(await listOrders({ email: agency.email })).toEqual([]);
});

test('airline contacts stay searchable offline', async ({ page, context }) => {
  await getButton(page, 'Flights').click();
  await getButton(page, 'Airline contacts').click();
  await expect(getButton(page, /^Call Air India,/)).toBeVisible();

  await context.setOffline(true);
  await getField(page, 'Airline name or code').fill('lufthansa');

  await expect(getButton(page, /^Call Lufthansa, \+91 00000/)).toBeVisible();
});
