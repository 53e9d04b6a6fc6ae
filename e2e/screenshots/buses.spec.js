import { expect, getButton, getText, openFundedApp, test } from '../support/app';
import { savePdf } from '../support/bookings';
import { chooseStops, getBusCards, getFreeSeats, searchBuses, startTrip } from '../support/buses';
import { bookAndPay, fillTwoAdults } from '../support/review';
import saveScreenshot from '../support/screenshot';

test('buses', async ({ page }) => {
  const agency = await openFundedApp(page);
  await searchBuses(page, 30);
  await expect(getBusCards(page).first()).toBeVisible();
  await saveScreenshot(page, 'bus-results');
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'bus-search');
  await getButton(page, 'Search buses').click();

  for (const [coachName, name] of [
    ['AC seater \\(', 'seater'],
    ['AC seater and', 'mixed'],
  ]) {
    await getBusCards(page, coachName).first().click();
    await expect(getFreeSeats(page).first()).toBeVisible();
    await saveScreenshot(page, `bus-seats-${name}`);
    await getButton(page, 'Back').click();
  }
  await getBusCards(page, 'AC sleeper').first().click();
  await getFreeSeats(page).nth(3).click();
  await getFreeSeats(page).nth(3).click();
  await saveScreenshot(page, 'bus-seats-sleeper');
  await getButton(page, 'Boarding point').click();
  await saveScreenshot(page, 'bus-stops');
  await getButton(page, 'Back').click();
  await chooseStops(page);
  await fillTwoAdults(page);
  await saveScreenshot(page, 'bus-review');
  await bookAndPay(page);
  await saveScreenshot(page, 'bus-booking');
  await getButton(page, 'Print ticket').click();
  await savePdf(page, 'bus-ticket');

  await getButton(page, /^Track the bus/).click();
  await expect(getText(page, 'Tracking not available')).toBeVisible();
  await saveScreenshot(page, 'bus-tracking-unavailable');
  await startTrip(agency);
  await expect(getText(page, 'Updated just now')).toBeVisible();
  await saveScreenshot(page, 'bus-tracking');
});
