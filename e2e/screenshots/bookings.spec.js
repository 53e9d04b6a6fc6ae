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
  test,
} from '../support/app';
import { bookFlight, getSheet, holdFlight, openBooking, savePdf } from '../support/bookings';
import { selectFare } from '../support/flights';
import { addRule, updateOrders } from '../support/sandbox';
import saveScreenshot from '../support/screenshot';
import saveLoadedScreenshot from '../support/saveLoadedScreenshot';

const createFundedAgency = () => createAgency({ balancePaise: 50_000_000 });
const closeSheet = page => getButton(getSheet(page), 'Close').click();

async function openNewBooking(page, legs, options) {
  const agency = await createFundedAgency();
  const booking = await bookFlight(agency, legs, { markupPaise: 20_000, ...options });
  await openApp(page, agency);
  await openBooking(page, booking);
  return agency;
}

test('no bookings, online and offline', async ({ page, context }) => {
  await openApp(page, await createAgency());
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(getText(page, 'No bookings yet')).toBeVisible();
  await saveScreenshot(page, 'bookings-empty');
  await context.setOffline(true);
  await saveScreenshot(page, 'bookings-offline');
});

test('calendar, list and alerts', async ({ page }) => {
  const agency = await createFundedAgency();
  await bookFlight(agency, [createLeg('DEL', 'BOM', 1)]);
  await bookFlight(agency, [createLeg('BLR', 'GOI', 1), createLeg('GOI', 'BLR', 9)], {
    travellerCount: 3,
  });
  await updateOrders('shift_schedule', { scope: { email: agency.email }, minutes: 45 });
  await holdFlight(agency, [createLeg('BOM', 'CCU', 12)]);
  await openApp(page, agency);

  await saveLoadedScreenshot(page, 'left to pay', 'home-alerts');
  await getButton(page, /^Needs attention, /).click();
  await expect(getText(page, 'Schedule changes')).toBeVisible();
  await saveScreenshot(page, 'alerts');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await pickDate(page, getFutureDate(1));
  await expect(getText(page, '2 bookings')).toBeVisible();
  await saveScreenshot(page, 'bookings-calendar');
  await getButton(page, 'Show list').click();
  await expect(getText(page, 'Booked Today')).toBeVisible();
  await saveScreenshot(page, 'bookings-list');
  await getButton(page, 'Search bookings').click();
  await saveScreenshot(page, 'bookings-search-start');
  await getField(page, 'PNR, reference, traveller or phone').fill('nair');
  await expect(getText(page, 'Booked Today')).toBeVisible();
  await saveScreenshot(page, 'bookings-search');
});

test('booking detail and its cancellation', async ({ page }) => {
  const agency = await openNewBooking(page, [createLeg('DEL', 'BOM', 1)], { hasSeat: true });
  await addRule('delayed_refund', { scope: { email: agency.email } });
  await expect(getButton(page, 'Check in')).toBeVisible();
  await saveScreenshot(page, 'booking-confirmed');
  await getButton(page, 'Web check-in').click();
  await saveScreenshot(page, 'booking-check-in');
  await closeSheet(page);
  await getButton(page, 'Print ticket').click();
  await saveScreenshot(page, 'booking-print');
  await closeSheet(page);
  await getButton(page, 'Fare rules').click();
  await saveScreenshot(page, 'booking-rules');
  await closeSheet(page);
  await getButton(page, 'E-mail').click();
  await saveScreenshot(page, 'booking-email');
  await closeSheet(page);
  await getButton(page, 'Cancel').click();
  await expect(getGroup(page, 'Refund to your balance')).toBeVisible();
  await saveScreenshot(page, 'booking-cancel-quote');
  await getButton(page, 'Cancel booking').click();
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await saveScreenshot(page, 'booking-refund-pending');

  await getButton(page, 'Get help').click();
  await page.getByRole('radio', { name: 'Penalty waiver' }).click();
  await getField(page, 'Details').fill(
    'The traveller is in hospital. Please ask the airline to waive the penalty.',
  );
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Waiting for us')).toBeVisible();
  await saveScreenshot(page, 'booking-help');
});

test('reissue, modification and partial cancellation', async ({ page }) => {
  await openNewBooking(page, [createLeg('BLR', 'GOI', 14), createLeg('GOI', 'BLR', 19)], {
    travellerCount: 3,
    hasSeat: true,
  });
  await getButton(page, 'Reissue').click();
  await pickDate(page, getFutureDate(15));
  await saveScreenshot(page, 'reissue');
  await getButton(page, /^Show flights on/).click();
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Fare difference')).toBeVisible();
  await saveScreenshot(page, 'reissue-quote');
  await getButton(page, 'Confirm reissue').click();

  await expect(getText(page, 'Reissue completed')).toBeVisible();
  await getButton(page, 'Modify').click();
  await getButton(page, /^Meal, /).click();
  await getSheet(page).getByRole('radiogroup').getByRole('radio').nth(1).click();
  await getButton(page, 'Done').click();
  await saveScreenshot(page, 'modify');
  await getButton(page, 'See the cost').click();
  await expect(getGroup(page, 'Pay from your balance')).toBeVisible();
  await saveScreenshot(page, 'modify-quote');
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'Change completed')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await page.getByRole('checkbox', { name: 'Ms Meera Nair' }).click();
  await page.getByRole('checkbox', { name: 'GOI to BLR' }).click();
  await expect(getGroup(page, 'Refund to your balance')).toBeVisible();
  await saveScreenshot(page, 'booking-cancel-part');
  await getButton(page, 'Cancel selected').click();
  await expect(getText(page, 'Partly cancelled')).toBeVisible();
  await saveScreenshot(page, 'booking-changed');
});

test('documents of nine travellers', async ({ page }) => {
  const legs = [
    createLeg('DEL', 'GOI', 14),
    createLeg('GOI', 'BLR', 17),
    createLeg('BLR', 'DEL', 19),
  ];
  await openNewBooking(page, legs, {
    travellerCount: 9,
    hasSeat: true,
  });
  await getButton(page, 'Print ticket').click();
  await page.getByRole('radio', { name: /^Selling price/ }).click();
  await savePdf(page, 'ticket');

  await getButton(page, 'Invoice').click();
  await expect(getText(page, 'No invoice yet')).toBeVisible();
  await saveScreenshot(page, 'invoices-empty');
  await getButton(page, 'New invoice').click();
  await getButton(page, 'Issue invoice').click();
  await savePdf(page, 'invoice');
  await getButton(page, 'Back').click();

  await getButton(page, 'New invoice').click();
  await page.getByRole('radio', { name: /^GST tax invoice/ }).click();
  await getField(page, 'Address').fill('4 Nariman Point\nMumbai 400021');
  await getField(page, 'GSTIN (optional)').fill('27AAACR5055K1Z7');
  await getButton(page, 'Add a line').click();
  await getField(page, 'Line 1').fill('Airport assistance');
  await getField(page, 'Line 1 amount').fill('1,500');
  await saveScreenshot(page, 'invoice-form');
  await getButton(page, 'Issue invoice').click();
  await expect(getButton(page, 'Open PDF')).toBeVisible();
  await saveScreenshot(page, 'invoice-issued');
  await savePdf(page, 'tax-invoice');
  await getButton(page, 'Back').click();

  for (const [name, fileName] of [
    [/^Statement at net/, 'statement-net'],
    [/^Statement without/, 'statement-no-price'],
  ]) {
    await getButton(page, 'New invoice').click();
    await page.getByRole('radio', { name }).click();
    await getButton(page, 'Issue statement').click();
    await savePdf(page, fileName);
    await getButton(page, 'Back').click();
  }
  await saveScreenshot(page, 'invoices');
  await getButton(page, /^Credit note/).click();
  await saveScreenshot(page, 'invoice-sheet');
  await savePdf(page, 'credit-note');
  await getButton(page, /^Issue a credit note/).click();
  await saveScreenshot(page, 'credit-note-form');
  await getField(page, 'Amount').fill('1,500');
  await getField(page, 'Reason').fill('Airport assistance was not used');
  await getButton(page, 'Issue').click();
  await getButton(page, /^Tax credit note|^Credit note.*1,500/).click();
  await savePdf(page, 'tax-credit-note');
});
