import { openSetting, openTab } from '../support/agency';
import { createAgency, createLeg, getButton, openApp, test } from '../support/app';
import {
  bookFlight,
  holdFlight,
  LONG_NAMED_TRAVELLER,
  openBooking,
  savePdf,
} from '../support/bookings';
import { createFlightScope, setFare } from '../support/sandbox';
import saveScreenshot from '../support/screenshot';
import saveLoadedScreenshot from '../support/saveLoadedScreenshot';

const LONG_NAME = 'Shree Venkateshwara Tours and Travels Co';
const LARGE_PAISE = 1_234_567_890;

test('money screens with a 40-letter name and an amount over a crore', async ({ page }) => {
  const leg = createLeg('TRV', 'BLR', 8);
  await setFare({
    scope: createFlightScope(leg),
    netPaise: LARGE_PAISE,
    commissionPaise: 123_456_789,
    penaltyPaise: 123_456_789,
  });
  const agency = await createAgency({
    name: LONG_NAME,
    userName: LONG_NAMED_TRAVELLER.firstName,
    balancePaise: LARGE_PAISE * 3,
    creditLimitPaise: LARGE_PAISE,
  });
  const options = { travellers: [LONG_NAMED_TRAVELLER], markupPaise: 12_345_678, hasSeat: true };
  const booking = await bookFlight(agency, [leg], options);
  await holdFlight(agency, [leg], { travellers: options.travellers });
  await openApp(page, agency);
  await saveLoadedScreenshot(page, 'left to pay', 'long-home');
  await getButton(page, /^Pay for/).click();
  await saveLoadedScreenshot(page, 'Balance after paying', 'long-payment');
  await getButton(page, 'Back').click();
  await openTab(page, 'Wallet');
  await saveLoadedScreenshot(page, 'Opening deposit', 'long-wallet');
  await openSetting(page, 'Earnings');
  await saveLoadedScreenshot(page, 'By user', 'long-earnings');
  await getButton(page, 'Back').click();
  await openTab(page, 'Bookings');
  await getButton(page, 'Show list').click();
  await saveLoadedScreenshot(page, 'Booked Today', 'long-bookings');

  await openBooking(page, booking);
  await saveScreenshot(page, 'long-booking');
  await getButton(page, 'Edit markup').click();
  await saveScreenshot(page, 'long-markup');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel').click();
  await saveLoadedScreenshot(page, 'Refund to your balance', 'long-cancel-quote');
  await getButton(page, 'Close').click();
  await getButton(page, 'Invoice').click();
  await getButton(page, 'New invoice').click();
  await saveLoadedScreenshot(page, 'Issue invoice', 'long-invoice-form');
  await getButton(page, 'Issue invoice').click();
  await saveLoadedScreenshot(page, 'Invoice issued', 'long-invoice-issued');
  await savePdf(page, 'long-invoice');
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'long-invoices');
});
