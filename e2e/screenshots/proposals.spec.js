import { createAgency, createLeg, getButton, openApp, test } from '../support/app';
import { searchFlights, waitForAllFlights } from '../support/flights';
import { searchHotels, waitForAllOffers } from '../support/hotels';
import { saveSharedQuote } from '../support/proposals';
import saveScreenshot from '../support/screenshot';

async function saveProposal(page, name) {
  await getButton(page, 'Share quote').click();
  for (const index of [0, 1, 3]) {
    await page.getByRole('dialog').getByRole('checkbox').nth(index).click();
  }
  await saveScreenshot(page, name);
  await saveSharedQuote(page, name);
}

test('a quote of flights', async ({ page }) => {
  await openApp(page, await createAgency());
  await searchFlights(page, createLeg('DEL', 'BOM', 12));
  await waitForAllFlights(page);
  await saveProposal(page, 'quote-flights');
});

test('a quote of hotels', async ({ page }) => {
  await openApp(page, await createAgency());
  await searchHotels(page, 'Dubai');
  await waitForAllOffers(page);
  await saveProposal(page, 'quote-hotels');
});
