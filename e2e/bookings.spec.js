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
  pickDate,
  sendApiRequest,
  test,
} from './support/app';
import { bookFlight, downloadPdf, openBooking, readPdfText } from './support/bookings';
import { searchFlights, selectFare, waitForAllFlights } from './support/flights';
import { swipeToPay } from './support/review';
import { addRule, createFlightScope, SANDBOX_URL, setFare, updateOrders } from './support/sandbox';

const FARE = { netPaise: 500_000, commissionPaise: 20_000, penaltyPaise: 300_000 };

/** Each test flies to its own `destination`, so that its fare rule matches no other test's search. */
async function openNewBooking(page, destination, { dayCount = 20, ...options } = {}) {
  const agency = await createAgency({ balancePaise: 1_000_000 });
  const leg = { origin: 'HYD', destination, date: getFutureDate(dayCount) };
  await setFare({ scope: createFlightScope(leg), ...FARE });
  const booking = await bookFlight(agency, [leg], options);
  await openApp(page, agency);
  await openBooking(page, booking);
  return { agency, booking, leg };
}

const readBalancePaise = async agency =>
  (await sendApiRequest(agency, 'GET', '/wallet')).balancePaise;

test('a cancellation shows its cost first, then tracks its refund', async ({ page }) => {
  const { agency } = await openNewBooking(page, 'BOM');
  const scope = { email: agency.email };
  await addRule('delayed_refund', { scope });

  await getButton(page, 'Cancel').click();
  await expect(getGroup(page, 'Refund to your balance')).toContainText('₹2,000');
  await expect(getText(page, '₹200 of commission will be taken back.')).toBeVisible();
  await getButton(page, 'Cancel booking').click();
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await updateOrders('complete_refund', { scope });

  await expect(page.getByRole('heading', { name: 'Refunded' })).toBeVisible();
  expect(await readBalancePaise(agency)).toBe(700_000);
});

test('one traveller is cancelled and leaves the ticket', async ({ page }) => {
  await openNewBooking(page, 'BLR', { travellerCount: 2 });

  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await page.getByRole('checkbox', { name: 'Ms Meera Nair' }).click();
  await expect(getGroup(page, 'Refund to your balance')).toContainText('₹1,000');
  await getButton(page, 'Cancel selected').click();
  await expect(getGroup(page, 'Customer pays')).toContainText('₹4,000');

  await getButton(page, 'Print ticket').click();
  const text = await readPdfText(await downloadPdf(page));
  expect(text).toContain('Rohan Iyer');
  expect(text).not.toContain('Meera');
});

test('a reissue shows fare difference plus penalty, then moves the trip', async ({ page }) => {
  const { agency, leg } = await openNewBooking(page, 'DEL');
  const newLeg = { ...leg, date: getFutureDate(24) };
  await setFare({ scope: createFlightScope(newLeg), ...FARE, netPaise: 600_000 });

  await getButton(page, 'Reissue').click();
  await pickDate(page, newLeg.date);
  await getButton(page, /^Show flights on/).click();
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Fare difference')).toContainText('₹1,000');
  await expect(getGroup(page, 'Pay from your balance')).toContainText('₹4,000');
  await getButton(page, 'Confirm reissue').click();

  await expect(getText(page, 'Reissue completed')).toBeVisible();
  await expect(getGroup(page, 'Customer pays')).toContainText('₹9,000');
  expect(await readBalancePaise(agency)).toBe(120_000);
});

test('a name correction shows its fee, then changes the name', async ({ page }) => {
  await openNewBooking(page, 'MAA');

  await getButton(page, 'Modify').click();
  await getField(page, 'First name').fill('Rohann');
  await getButton(page, 'See the cost').click();
  await expect(getGroup(page, 'Pay from your balance')).toContainText('₹500');
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'Mr Rohann Iyer')).toBeVisible();
});

test('web check-in opens the airline’s page with the PNR copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // The link is recorded, since a test must not visit an airline.
  await page.addInitScript(() => {
    window.open = url => {
      window.openedUrl = url;
    };
  });
  // Any flight on sale for tomorrow leaves in more than 1 hour and less than 48.
  const { booking } = await openNewBooking(page, 'CCU', { dayCount: 1 });

  await getButton(page, 'Check in').click();

  await expect.poll(() => page.evaluate(() => window.openedUrl)).toMatch(/^https:\/\//);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(booking.pnr);
});

test('a markup edit changes the customer’s price and not the balance', async ({ page }) => {
  const { agency } = await openNewBooking(page, 'GOI');

  await getButton(page, 'Edit markup').click();
  await getField(page, 'Markup amount').fill('450');
  await getButton(page, 'Save markup').click();

  await expect(getGroup(page, 'Customer pays')).toContainText('₹5,450');
  expect(await readBalancePaise(agency)).toBe(520_000);
});

test('the default invoice shows one total and neither net nor markup', async ({ page }) => {
  await openNewBooking(page, 'PNQ', { markupPaise: 37_500 });

  await getButton(page, 'Invoice').click();
  await getButton(page, 'New invoice').click();
  await getButton(page, 'Issue invoice').click();
  const text = await readPdfText(await downloadPdf(page));

  expect(new Set(text.match(/₹[\d,.]+/g))).toEqual(new Set(['₹5,375.00']));
  expect(text).not.toMatch(/safardesk/i);
});

test('a confirmation is e-mailed with its PDF', async ({ page }) => {
  const { agency, booking } = await openNewBooking(page, 'AMD');

  await getButton(page, 'E-mail').click();
  await getButton(page, 'Send').click();

  const listAttachmentNames = async () => {
    const { messages } = await (
      await fetch(`${SANDBOX_URL}/inbox/messages?to=${agency.email}`)
    ).json();
    return messages.flatMap(message => message.attachments.map(attachment => attachment.fileName));
  };
  await expect.poll(listAttachmentNames).toEqual([`Ticket-${booking.pnr}.pdf`]);
});

test('a schedule change needs attention until it is acknowledged', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 5_000_000 });
  await bookFlight(agency, [createLeg('HYD', 'COK', 20)]);
  await openApp(page, agency);

  await updateOrders('shift_schedule', { scope: { email: agency.email }, minutes: 45 });
  await getButton(page, 'Needs attention, 1').click();
  await getButton(page, /Changed/).click();
  await getButton(page, 'Got it').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Nothing needs attention')).toBeVisible();
});

test('a repeat customer’s ticket takes at most 8 taps and no typing', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  await bookFlight(agency, [createLeg('BLR', 'HYD', 24)]);
  await openApp(page, agency);
  await searchFlights(page, createLeg('BLR', 'COK', 25));
  await waitForAllFlights(page);
  await page.reload();
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await getButton(page, 'Flights').click();
  await getButton(page, /^Bengaluru to Kochi/).click();
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use Rohan Iyer').click();
  await getButton(page, 'Book').click();
  await swipeToPay(page);

  await expect(page.getByRole('heading', { name: 'Confirmed', exact: true })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(8);
});
