import { createAgency, createLeg, expect, getButton, getText, openApp, test } from '../support/app';
import { openFlightReview } from '../support/flights';
import { ADULT, fillTraveller, swipeToPay } from '../support/review';
import { addRule, updateOrders } from '../support/sandbox';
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
