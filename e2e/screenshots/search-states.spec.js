import { createLeg, expect, getButton, getText, openFundedApp, test } from '../support/app';
import { searchBuses } from '../support/buses';
import { searchFlights } from '../support/flights';
import { searchHotels, waitForAllOffers } from '../support/hotels';
import { searchActivities, searchCabs, searchInsurance } from '../support/products';
import saveScreenshot from '../support/screenshot';
import { searchVisas } from '../support/visas';

const OFFER_REQUESTS = /\/api\/searches\/.+\/offers/;

const SEARCHES = [
  ['flight', page => searchFlights(page, createLeg('DEL', 'BOM', 6)), 'No flights on this day'],
  ['hotel', page => searchHotels(page, 'Goa'), 'No stays found'],
  ['bus', page => searchBuses(page, 31), 'No buses on this day'],
  ['visa', searchVisas, 'No visa can be ready in time'],
  ['cab', searchCabs, 'No vehicles for this trip'],
  ['activity', searchActivities, 'Nothing on this day'],
  ['insurance', searchInsurance, 'No plans for this trip'],
];

test.beforeEach(async ({ page }) => {
  await openFundedApp(page);
});

for (const [product, search, emptyTitle] of SEARCHES) {
  test(`no ${product} offers`, async ({ page }) => {
    await page.route(OFFER_REQUESTS, route =>
      route.fulfill({ json: { offers: [], isComplete: true } }),
    );
    await search(page);
    await expect(getText(page, emptyTitle)).toBeVisible();
    await saveScreenshot(page, `${product}-results-empty`);
  });
}

test('hotels while loading', async ({ page }) => {
  await page.route(OFFER_REQUESTS, () => {});
  await searchHotels(page, 'Goa');
  await expect(getText(page, 'Checking prices…')).toBeVisible();
  await saveScreenshot(page, 'hotel-results-loading');
});

test('hotels when the suppliers are unreachable', async ({ page }) => {
  await page.route(OFFER_REQUESTS, route => route.abort());
  await searchHotels(page, 'Goa');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'hotel-results-failed');
});

test('hotels that were loaded before going offline', async ({ page, context }) => {
  await searchHotels(page, 'Goa');
  await waitForAllOffers(page);
  await context.setOffline(true);
  await expect(getText(page, 'You’re offline.')).toBeVisible();
  await saveScreenshot(page, 'hotel-results-offline');
});

test('another day’s buses while offline', async ({ page, context }) => {
  await searchBuses(page, 31);
  await context.setOffline(true);
  await page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').nth(8).click();
  await expect(getText(page, 'Not available offline')).toBeVisible();
  await saveScreenshot(page, 'bus-results-offline');
});
