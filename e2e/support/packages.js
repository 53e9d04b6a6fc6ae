import { expect, getButton, getFutureDate, getGroup, pickDate } from './app';
import { selectFare } from './flights';
import { chooseDestination, selectRefundableRate } from './hotels';

export async function addDestination(page, cityName) {
  await getButton(page, 'Add destination').click();
  await chooseDestination(page, cityName);
}

/** From Home, a package of two nights in each city. */
export async function startPackage(page, cityNames, dayCount) {
  await getButton(page, 'Packages').click();
  await getButton(page, /^Starts, /).click();
  await pickDate(page, getFutureDate(dayCount));
  for (const cityName of cityNames) {
    await addDestination(page, cityName);
  }
}

async function waitForBuilder(page) {
  await expect(getButton(page, 'Review')).toBeVisible();
  await expect(getButton(page, 'Review')).toHaveAttribute('aria-busy', 'false');
}

/** From hotel results, picks a rate that is free to cancel. */
export async function pickRoom(page, hotelIndex) {
  await selectRefundableRate(page, hotelIndex);
  await getButton(page, 'Continue').click();
  await waitForBuilder(page);
}

export async function addHotel(page, cityName) {
  await getButton(getGroup(page, cityName), /^Choose a hotel/).click();
  await pickRoom(page);
}

async function pickFlight(page) {
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await waitForBuilder(page);
}

async function addFirstFlight(page, cityName, homeAirportCode) {
  await getButton(getGroup(page, cityName), 'Add flight').click();
  await page.getByRole('textbox', { name: 'City, airport or code' }).fill(homeAirportCode);
  await getButton(page, new RegExp(`^${homeAirportCode}, `)).click();
  await pickFlight(page);
}

async function addFlightHome(page) {
  await getButton(page, 'Add a flight home').click();
  await pickFlight(page);
}

async function addTransfer(page, cityName) {
  await getButton(getGroup(page, cityName), 'Add transfer').click();
  await getButton(page, 'See vehicles').click();
  await getButton(page, /Sedan.*seats/)
    .first()
    .click();
  await waitForBuilder(page);
}

async function addActivity(page, cityName) {
  await getButton(getGroup(page, cityName), 'Add activity').click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await getButton(page, /(Sightseeing|Culture|Food|Nature|Adventure) · .*₹/)
    .first()
    .click();
  await getButton(page, 'Continue').click();
  await waitForBuilder(page);
}

/** Kochi and Munnar with a hotel each. */
export async function buildHotelPackage(page, dayCount) {
  await startPackage(page, ['Kochi', 'Munnar'], dayCount);
  await addHotel(page, 'Kochi');
  await addHotel(page, 'Munnar');
}

/** Adds a flight each way, a transfer and an activity to `buildHotelPackage`. */
export async function addTravelItems(page) {
  await addFirstFlight(page, 'Kochi', 'DEL');
  await addTransfer(page, 'Kochi');
  await addActivity(page, 'Munnar');
  await addFlightHome(page);
}

/** The sandbox scope of the stay that starts `dayCount` days from today and lasts two nights. */
export function createStayScope(dayCount) {
  return { criteria: { checkIn: getFutureDate(dayCount), checkOut: getFutureDate(dayCount + 2) } };
}
