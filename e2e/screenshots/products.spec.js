import { createAgency, expect, getButton, getField, getGroup, openApp, test } from '../support/app';
import {
  searchActivities,
  searchCabs,
  searchInsurance,
  searchTransfers,
} from '../support/products';
import { ADULT, bookAndPay, fillTraveller } from '../support/review';
import saveScreenshot from '../support/screenshot';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAgency({ balancePaise: 10_000_000 }));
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

test('cabs', async ({ page }) => {
  await searchCabs(page, 'Return');
  await captureSearch(page, 'cab', /Sedan/);
  await fillTraveller(page, 'Adult 1', ADULT);
  await getField(page, 'Pickup address').fill('12 Janpath, Connaught Place');
  await captureReview(page, 'cab');
  await bookAndPay(page);
  await saveScreenshot(page, 'cab-booking');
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
});

test('activities', async ({ page }) => {
  await searchActivities(page);
  await captureSearch(page, 'activity', /heritage walk/);
  await saveScreenshot(page, 'activity-options');
  await getButton(page, 'Continue').click();
  await captureReview(page, 'activity');
});

test('insurance', async ({ page }) => {
  await searchInsurance(page);
  await getButton(page, 'Compare').click();
  await saveScreenshot(page, 'insurance-comparison');
  await getButton(page, 'Close').click();
  await captureSearch(page, 'insurance', /Silver/);
  await captureReview(page, 'insurance');
});
