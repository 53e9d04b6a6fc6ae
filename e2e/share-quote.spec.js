import { openAppWithMarkup } from './support/agency';
import { createLeg, expect, getButton, getFutureDate, test } from './support/app';
import { readPdfText } from './support/bookings';
import { searchFlights, waitForAllFlights } from './support/flights';
import { searchHotels, waitForAllOffers } from './support/hotels';
import { addHotel, createStayScope, startPackage } from './support/packages';
import { createFlightScope, setFare } from './support/sandbox';

async function chooseProposalOptions(page, optionCount) {
  await getButton(page, 'Share quote').click();
  for (let index = 0; index < optionCount; index += 1) {
    await page.getByRole('dialog').getByRole('checkbox').nth(index).click();
  }
}

async function readSharedPdf(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();
  return readPdfText(await download);
}

const listAmounts = text => text.match(/₹[\d,]+/g);

test('flights are shared as text with selling prices only', async ({ page }) => {
  const leg = createLeg('DEL', 'BLR', 57);
  await setFare({ scope: createFlightScope(leg), netPaise: 411_100, commissionPaise: 13_700 });
  await openAppWithMarkup(page, 'flight');
  await searchFlights(page, leg);
  await waitForAllFlights(page);

  await chooseProposalOptions(page, 2);
  await getButton(page, 'Share text').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  const text = await page.evaluate(() => localStorage.getItem('preview.sharedText'));
  expect(listAmounts(text)).toEqual(['₹4,374', '₹4,374']);
});

test('hotels are shared as a branded PDF with selling prices only', async ({ page }) => {
  const scope = { criteria: { checkIn: getFutureDate(111), checkOut: getFutureDate(114) } };
  await setFare({ scope, netPaise: 411_100, commissionPaise: 13_700 });
  await openAppWithMarkup(page, 'hotel');
  await searchHotels(page, 'Goa', { dayCount: 111 });
  await waitForAllOffers(page);

  await chooseProposalOptions(page, 3);
  const text = await readSharedPdf(page);

  expect(text).toContain('Mehta Travels');
  expect(listAmounts(text)).toEqual(['₹4,374', '₹4,374', '₹4,374']);
});

test('a package is shared day by day with one price', async ({ page }) => {
  await setFare({ scope: createStayScope(120), netPaise: 411_100, penaltyPaise: 0 });
  await openAppWithMarkup(page, 'package');
  await startPackage(page, ['Kochi'], 120);
  await addHotel(page, 'Kochi');

  await getButton(page, 'Share quote').click();
  const text = await readSharedPdf(page);

  expect(text).toContain('Check in at');
  expect(listAmounts(text)).toEqual(['₹4,374']);
});
