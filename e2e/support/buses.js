import { getButton, getField, getFutureDate, pickDate, sendApiRequest } from './app';
import { updateOrders } from './sandbox';

async function chooseCity(page, label, name) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await getField(page, 'City').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
}

/** Searches from Bengaluru. Each test takes its own `dayCount`, so that none takes another's seats. */
export async function searchBuses(page, dayCount, destinationName = 'Goa') {
  await getButton(page, 'Buses').click();
  await chooseCity(page, 'From', 'Bengaluru');
  await chooseCity(page, 'To', destinationName);
  await getButton(page, /^Date, /).click();
  await pickDate(page, getFutureDate(dayCount));
  await getButton(page, 'Search buses').click();
}

export const getBusCards = (page, coachName = '') =>
  page
    .getByRole('button')
    .filter({ hasText: /seats? left/ })
    .filter({ hasText: new RegExp(`(?<!Non-)${coachName}`) });

/** Free seats that anyone may take. */
export const getFreeSeats = page =>
  page.getByRole('checkbox', { name: /^(Seat|Berth) .*₹[\d,.]+$/, checked: false });

export async function chooseStops(page) {
  await getButton(page, 'Boarding point').click();
  for (const name of ['Boarding point', 'Drop point']) {
    await page.getByRole('radiogroup', { name }).getByRole('radio').first().click();
  }
  await getButton(page, 'Continue').click();
}

/** From Home to Review. */
export async function openBusReview(
  page,
  dayCount,
  { coachName = 'AC sleeper', seatCount = 1 } = {},
) {
  await searchBuses(page, dayCount);
  await getBusCards(page, coachName).first().click();
  for (let index = 0; index < seatCount; index += 1) {
    await getFreeSeats(page).first().click();
  }
  await chooseStops(page);
}

/** Moves the agency's trip so that it set off an hour ago. */
export async function startTrip(agency) {
  const { upcomingBookings } = await sendApiRequest(agency, 'GET', '/home');
  const minutes = Math.round((Date.now() - Date.parse(upcomingBookings[0].startsAt)) / 60_000) - 60;
  await updateOrders('shift_schedule', { scope: { email: agency.email }, minutes });
}
