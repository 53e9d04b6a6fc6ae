import { expect, getButton, getField, getGroup, openFundedApp, test } from '../support/app';
import { savePdf } from '../support/bookings';
import {
  searchActivities,
  searchCabs,
  searchInsurance,
  searchTransfers,
} from '../support/products';
import { ADULT, bookAndPay, fillTraveller } from '../support/review';
import saveScreenshot from '../support/screenshot';

test.beforeEach(async ({ page }) => {
  await openFundedApp(page);
});

/** Captures the form and its results, then opens the offer that `offerName` matches. */
async function captureSearch(page, product, offerName) {
  await getButton(page, 'Back').click();
  await saveScreenshot(page, `${product}-search`);
  await getButton(page, /^(Search|See) /).click();
  await expect(getButton(page, offerName)).toBeVisible();
  await saveScreenshot(page, `${product}-results`);
  await getButton(page, offerName).click();
}

async function captureReview(page, product) {
  await expect(getGroup(page, 'Adult 1')).toBeVisible();
  await saveScreenshot(page, `${product}-review`);
}

/** Books, then captures the booking and its document. */
async function captureBooking(page, product) {
  await bookAndPay(page);
  await saveScreenshot(page, `${product}-booking`);
  await getButton(page, /^Print /).click();
  await savePdf(page, product);
}

test('cabs', async ({ page }) => {
  await searchCabs(page, 'Return');
  await captureSearch(page, 'cab', /Sedan/);
  await fillTraveller(page, 'Adult 1', ADULT);
  await getField(page, 'Pickup address').fill('12 Janpath, Connaught Place');
  await captureReview(page, 'cab');
  await captureBooking(page, 'cab');
});

test('time picker', async ({ page }) => {
  await getButton(page, 'Cabs').click();
  await getButton(page, /^Pickup time/).click();
  await saveScreenshot(page, 'time-sheet');
});

test('transfers', async ({ page }) => {
  await searchTransfers(page);
  await captureSearch(page, 'transfer', /Sedan/);
  await captureReview(page, 'transfer');
  await fillTraveller(page, 'Adult 1', ADULT);
  await getField(page, 'Flight number').fill('6E 2114');
  await captureBooking(page, 'transfer');
});

test('activities', async ({ page }) => {
  await searchActivities(page);
  await captureSearch(page, 'activity', /heritage walk/);
  await saveScreenshot(page, 'activity-options');
  await getButton(page, 'Continue').click();
  await captureReview(page, 'activity');
  await fillTraveller(page, 'Adult 1', ADULT);
  await captureBooking(page, 'activity');
});

test('insurance', async ({ page }) => {
  const dob = await searchInsurance(page);
  await getButton(page, 'Compare').click();
  await saveScreenshot(page, 'insurance-comparison');
  await getButton(page, 'Close').click();
  await captureSearch(page, 'insurance', /Silver/);
  await captureReview(page, 'insurance');
  const passport = { passportNo: 'Z1234567', passportExpiry: '01/01/2060' };
  await fillTraveller(page, 'Adult 1', { ...ADULT, dob, ...passport });
  await getField(page, 'Nominee’s full name').fill('Lakshmi Iyer');
  await page.getByRole('radio', { name: 'Spouse' }).click();
  await captureBooking(page, 'insurance');
});
