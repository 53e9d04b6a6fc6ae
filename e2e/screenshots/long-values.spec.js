// The selling screens with a 40-letter name and a price of ₹1,23,45,678.90.
import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getGroup,
  openApp,
  test,
} from '../support/app';
import { getBusCards, searchBuses } from '../support/buses';
import { searchFlights, selectFare, waitForAllFlights } from '../support/flights';
import { searchHotels, selectRefundableRate, waitForAllOffers } from '../support/hotels';
import { addHotel, startPackage } from '../support/packages';
import { searchCabs } from '../support/products';
import { fillTraveller } from '../support/review';
import saveScreenshot from '../support/screenshot';
import { searchVisas } from '../support/visas';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Subramanyam';
const LONG_VALUES = {
  netPaise: 1_234_567_890,
  sellPaise: 1_234_567_890,
  commissionPaise: 123_456_789,
  airlineName: LONG_NAME,
  operatorName: LONG_NAME,
  roomName: LONG_NAME,
};

function lengthenValue(key, value) {
  return key === 'hotel' ? { ...value, name: LONG_NAME } : (LONG_VALUES[key] ?? value);
}

test.beforeEach(async ({ page }) => {
  await page.route(/\/api\/(searches\/.+\/offers|quotes)$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse(await response.text(), lengthenValue) });
  });
  await openApp(page, await createAgency());
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('flights', async ({ page }) => {
  await searchFlights(page, createLeg('TRV', 'VTZ', 9), { travellers: ['Adults'] });
  await waitForAllFlights(page);
  await saveScreenshot(page, 'long-flight-results');
  await getButton(page, 'Share quote').click();
  await saveScreenshot(page, 'long-quote');
  await getButton(page, 'Close').click();
  await selectFare(page);
  await saveScreenshot(page, 'long-flight-fares');
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', { title: 'Mr', firstName: LONG_NAME, lastName: LONG_NAME });
  await saveScreenshot(page, 'long-flight-review');
  await getButton(page, 'Baggage, Add').click();
  await saveScreenshot(page, 'long-add-ons');
});

test('hotels', async ({ page }) => {
  await searchHotels(page, 'Goa');
  await waitForAllOffers(page);
  await saveScreenshot(page, 'long-hotel-results');
  await selectRefundableRate(page);
  await saveScreenshot(page, 'long-hotel-rooms');
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Adult 1')).toBeVisible();
  await saveScreenshot(page, 'long-hotel-review');
});

test('buses', async ({ page }) => {
  await searchBuses(page, 32);
  await expect(getBusCards(page).first()).toBeVisible();
  await saveScreenshot(page, 'long-bus-results');
});

test('visas', async ({ page }) => {
  await searchVisas(page);
  await expect(getButton(page, /^Tourist visa/).first()).toBeVisible();
  await saveScreenshot(page, 'long-visa-results');
});

test('cabs', async ({ page }) => {
  await searchCabs(page);
  await expect(getButton(page, /Sedan/)).toBeVisible();
  await saveScreenshot(page, 'long-cab-results');
});

test('a package', async ({ page }) => {
  await startPackage(page, ['Kochi'], 20);
  await addHotel(page, 'Kochi');
  await saveScreenshot(page, 'long-package');
});
