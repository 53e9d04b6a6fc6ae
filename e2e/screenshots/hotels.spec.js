import { createAgency, expect, getButton, getGroup, getText, openApp, test } from '../support/app';
import { savePdf } from '../support/bookings';
import { searchHotels, selectRefundableRate, waitForAllOffers } from '../support/hotels';
import { bookAndPay, fillTwoAdults } from '../support/review';
import saveScreenshot from '../support/screenshot';

test('hotels', async ({ page }) => {
  await openApp(page, await createAgency({ balancePaise: 100_000_000 }));
  await searchHotels(page, 'Dubai');
  await waitForAllOffers(page);
  await saveScreenshot(page, 'hotel-results');
  await getButton(page, 'Hide the map').click();
  await saveScreenshot(page, 'hotel-results-list');
  await getButton(page, 'Filters').click();
  await saveScreenshot(page, 'hotel-filters');
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'hotel-search');
  await getButton(page, /^Rooms and guests/).click();
  await getButton(page, 'Increase Children').click();
  await saveScreenshot(page, 'hotel-rooms-sheet');
  await getButton(page, 'Decrease Children').click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Where, /).click();
  await expect(page.getByRole('dialog').getByText('Jaipur')).toBeVisible();
  await saveScreenshot(page, 'hotel-destination-sheet');
  await getButton(page, 'Close').click();
  await getButton(page, 'Search hotels').click();

  await selectRefundableRate(page);
  await saveScreenshot(page, 'hotel-room-select');
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Adult 1')).toBeVisible();
  await fillTwoAdults(page);
  await saveScreenshot(page, 'hotel-review');
  await bookAndPay(page);
  await saveScreenshot(page, 'hotel-booking');
  await getButton(page, 'Print voucher').click();
  await savePdf(page, 'hotel-voucher');
});

test('hotels with a failed map', async ({ page }) => {
  await openApp(page, await createAgency());
  await page.evaluate(() => localStorage.setItem('preview.map', 'failed'));
  await searchHotels(page, 'Goa');
  await waitForAllOffers(page);
  await expect(getText(page, 'The map didn’t load.')).toBeVisible();
  await saveScreenshot(page, 'hotel-results-map-failed');
});

test('two rooms with a child', async ({ page }) => {
  await openApp(page, await createAgency());
  await searchHotels(page, 'Jaipur');
  await getButton(page, 'Back').click();
  await getButton(page, /^Rooms and guests/).click();
  await getButton(page, 'Increase Children').click();
  await getButton(page, 'Add a room').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Search hotels').click();
  await selectRefundableRate(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Terms').click();
  await saveScreenshot(page, 'hotel-terms');
  await getButton(page, 'Close').click();
  await saveScreenshot(page, 'hotel-review-family');
});
