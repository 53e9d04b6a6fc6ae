import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getFutureDate,
  getText,
  openApp,
  test,
} from '../support/app';
import { openFlightReview, searchFlights, selectFare } from '../support/flights';
import { ADULT, fillTraveller, swipeToPay } from '../support/review';
import { addRule, refuseCalls, updateOrders } from '../support/sandbox';
import saveScreenshot from '../support/screenshot';

async function openPayment(page, agencyFields) {
  const agency = await createAgency(agencyFields);
  await openApp(page, agency);
  await openFlightReview(page, createLeg('DEL', 'BOM', 9));
  await getButton(page, 'Book').click();
  await saveScreenshot(page, 'review-errors');
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Edit markup').click();
  await saveScreenshot(page, 'review-markup');
  await getButton(page, 'Close').click();
  await getButton(page, 'Book').click();
  await expect(page.getByRole('timer')).toBeVisible();
  return agency;
}

test('payment with a shortfall', async ({ page }) => {
  await openPayment(page, { balancePaise: 120_000 });
  await saveScreenshot(page, 'payment-shortfall');
  await getButton(page, 'Don’t book this').click();
  await saveScreenshot(page, 'payment-release');
});

test('payment from the balance, which the airline then refuses', async ({ page }) => {
  const agency = await openPayment(page, { balancePaise: 200_000, creditLimitPaise: 5_000_000 });
  const scope = { email: agency.email };
  await addRule('slow_ticketing', { scope });
  await saveScreenshot(page, 'payment');
  await swipeToPay(page);
  await expect(getText(page, 'Confirming with the airline')).toBeVisible();
  await saveScreenshot(page, 'booking-confirming');
  await updateOrders('fail_order', { scope });
  await expect(getText(page, 'is back in your balance')).toBeVisible();
  await saveScreenshot(page, 'booking-failed');
});

test('a return from two suppliers, of which one fails', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  await refuseCalls({ scope: { email: agency.email }, operation: 'confirm_order', count: 1 });
  await openApp(page, agency);
  await searchFlights(page, createLeg('BLR', 'CCU', 13), { returnDate: getFutureDate(16) });
  await selectFare(page, 'Regular');
  await getButton(page, 'Next flight').click();
  await selectFare(page, 'Retail');
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await saveScreenshot(page, 'payment-two-bookings');
  await swipeToPay(page);
  await expect(getText(page, 'Partly confirmed')).toBeVisible();
  await saveScreenshot(page, 'group-outcome');
});
