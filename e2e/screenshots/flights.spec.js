import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getField,
  getFutureDate,
  getText,
  openApp,
  test,
} from '../support/app';
import { fillFlightSearch, searchFlights, selectFare, waitForAllFlights } from '../support/flights';
import { ADULT, bookAndPay, fillTraveller } from '../support/review';
import { createFlightScope, failCalls, setSearchLatency } from '../support/sandbox';
import saveScreenshot from '../support/screenshot';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAgency({ balancePaise: 50_000_000 }));
});

async function saveSheetScreenshot(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Close')).toBeVisible();
  await saveScreenshot(page, name);
  await getButton(page, 'Close').click();
}

test('one-way search, results, seat map and booking', async ({ page }) => {
  await searchFlights(page, createLeg('DEL', 'BOM', 6));
  await waitForAllFlights(page);
  await page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').nth(7).click();
  await waitForAllFlights(page);
  await saveScreenshot(page, 'flight-results');
  await saveSheetScreenshot(page, 'Filters', 'flight-filters');
  await selectFare(page, 'Regular', '1 stop');
  await saveScreenshot(page, 'flight-results-open');
  await getButton(page, 'Fare rules').click();
  await expect(getText(page, 'Date change charge')).toBeVisible();
  await saveScreenshot(page, 'flight-fare-rules');
  await getButton(page, 'Close').click();

  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Seat, Add').click();
  await page
    .getByRole('checkbox', { name: /^Seat .*₹450$/ })
    .first()
    .click();
  await saveScreenshot(page, 'flight-seat-map');
  await getButton(page, 'Done').click();
  await saveScreenshot(page, 'flight-review');
  await bookAndPay(page);
  await saveScreenshot(page, 'flight-booking');

  await getButton(page, 'Back').click();
  await getButton(page, 'Flights').click();
  await saveScreenshot(page, 'flight-search');
  await saveSheetScreenshot(page, /^From, /, 'flight-airports');
  await saveSheetScreenshot(page, /^Travellers and cabin/, 'flight-travellers');
});

test('search with missing airports', async ({ page }) => {
  await getButton(page, 'Flights').click();
  await getButton(page, 'Search flights').click();
  await saveScreenshot(page, 'flight-search-errors');
});

test('multi-city search', async ({ page }) => {
  await fillFlightSearch(page, [
    createLeg('HYD', 'JAI', 8),
    createLeg('JAI', 'TRV', 10),
    createLeg('TRV', 'DXB', 12),
  ]);
  await saveScreenshot(page, 'flight-search-multi-city');
});

test('domestic return', async ({ page }) => {
  await searchFlights(page, createLeg('DEL', 'GOI', 9), { returnDate: getFutureDate(13) });
  await selectFare(page, 'Regular', /Non-stop.*\+\d\sfares/);
  await getButton(page, 'Next flight').click();
  await saveScreenshot(page, 'flight-results-return');
});

test('international return', async ({ page }) => {
  const options = { returnDate: getFutureDate(25), travellers: ['Adults', 'Children'] };
  await searchFlights(page, createLeg('BLR', 'JFK', 14), options);
  await waitForAllFlights(page);
  await saveScreenshot(page, 'flight-results-international');
});

test('loading and failed results', async ({ page }) => {
  const leg = createLeg('IXC', 'GAU', 5);
  await setSearchLatency({ scope: createFlightScope(leg), seconds: 8 });
  await failCalls({ scope: createFlightScope(leg), operation: 'search_offers' });
  await searchFlights(page, leg);
  await saveScreenshot(page, 'flight-results-loading');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'flight-results-failed');
});

test('airline contacts', async ({ page }) => {
  await getButton(page, 'Flights').click();
  await getButton(page, 'Airline contacts').click();
  await expect(getButton(page, /^Call Air India,/)).toBeVisible();
  await saveScreenshot(page, 'airline-contacts');
  await getField(page, 'Airline name or code').fill('zzzz');
  await saveScreenshot(page, 'airline-contacts-empty');
});
