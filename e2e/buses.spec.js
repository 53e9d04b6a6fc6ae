import {
  expect,
  getButton,
  getField,
  getFutureDate,
  getGroup,
  getText,
  openFundedApp,
  test,
} from './support/app';
import { downloadPdf, readPdfText } from './support/bookings';
import {
  chooseStops,
  getBusCards,
  getFreeSeats,
  openBusReview,
  searchBuses,
  startTrip,
} from './support/buses';
import { ADULT, bookAndPay, fillTraveller, fillTwoAdults } from './support/review';

async function bookSeat(page, dayCount, options) {
  const agency = await openFundedApp(page);
  await openBusReview(page, dayCount, options);
  await fillTraveller(page, 'Adult 1', ADULT);
  await bookAndPay(page);
  return agency;
}

test('a berth is booked with insurance, and its ticket names the boarding point', async ({
  page,
}) => {
  await openFundedApp(page);
  await openBusReview(page, 10);
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Insurance, Add').click();
  await page.getByRole('radio', { name: /Accident and baggage cover/ }).click();
  await getButton(page, 'Done').click();
  await bookAndPay(page);

  await getButton(page, 'Print ticket').click();
  const text = await readPdfText(await downloadPdf(page));

  expect(text).toContain('Central bus stand, Bengaluru');
  expect(text).toMatch(/Seat L\d+, Accident/);
});

test('the AC filter hides other coaches', async ({ page }) => {
  await openFundedApp(page);
  await searchBuses(page, 11);

  await page.getByRole('checkbox', { name: 'AC', exact: true }).click();

  await expect(getText(page, /^12 buses/)).toBeVisible();
  await expect(getText(page, /Non-AC/)).toHaveCount(0);
});

test('the date strip searches another day', async ({ page }) => {
  await openFundedApp(page);
  await searchBuses(page, 40);
  const searchRequest = page.waitForRequest(request =>
    request.postData()?.includes(getFutureDate(41)),
  );

  await page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').nth(8).click();

  expect((await searchRequest).postDataJSON().criteria.destination.name).toBe('Goa');
});

test('a seventh seat cannot be selected', async ({ page }) => {
  await openFundedApp(page);
  await searchBuses(page, 12);
  await getBusCards(page, 'AC seater').first().click();

  for (let index = 0; index < 7; index += 1) {
    await getFreeSeats(page).first().click();
  }

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(6);
  await expect(getText(page, 'at most 6 seats')).toBeVisible();
});

test('a seat lost before the hold returns to a refreshed map with the travellers kept', async ({
  page,
  browser,
}) => {
  await openFundedApp(page);
  await openBusReview(page, 13);
  await fillTraveller(page, 'Adult 1', ADULT);
  const otherPage = await browser.newPage();
  await bookSeat(otherPage, 13);
  await otherPage.close();

  await getButton(page, 'Book').click();
  await getButton(page, 'See fresh results').click();
  await expect(getText(page, /No longer free: L\d+/)).toBeVisible();
  await getFreeSeats(page).first().click();
  await chooseStops(page);

  await expect(getField(page, 'First name')).toHaveValue('Rohan');
});

test('one seat of two is cancelled', async ({ page }) => {
  await openFundedApp(page);
  await openBusReview(page, 14, { seatCount: 2 });
  await fillTwoAdults(page);
  await bookAndPay(page);

  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await page.getByRole('checkbox', { name: /Meera Nair/ }).click();
  await expect(getGroup(page, 'Refund to your balance')).toBeVisible();
  await getButton(page, 'Cancel selected').click();

  await expect(getText(page, 'Cancelled', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Confirmed', exact: true })).toBeVisible();
});

test('a bus appears on the map once it sends its position', async ({ page }) => {
  const agency = await bookSeat(page, 15);
  await getButton(page, /^Track the bus/).click();
  await expect(getText(page, 'Tracking not available')).toBeVisible();

  await startTrip(agency);

  await expect(page.getByLabel('The bus', { exact: true })).toBeVisible();
  await expect(getText(page, 'Updated just now')).toBeVisible();
});

test('tracking is not available from an operator that sends no positions', async ({ page }) => {
  await startTrip(await bookSeat(page, 16, { coachName: 'Non-AC sleeper' }));

  await getButton(page, /^Track the bus/).click();

  await expect(getText(page, 'Tracking not available')).toBeVisible();
  await expect(getText(page, 'does not share the position')).toBeVisible();
});

test('tracking is not available when the map fails', async ({ page }) => {
  await startTrip(await bookSeat(page, 17));
  await page.evaluate(() => localStorage.setItem('preview.map', 'failed'));

  await getButton(page, /^Track the bus/).click();

  await expect(getText(page, 'The map didn’t load.')).toBeVisible();
  await expect(getText(page, 'Tracking not available')).toBeVisible();
});
