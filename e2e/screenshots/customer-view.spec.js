import { openTab } from '../support/agency';
import { createAgency, createLeg, getButton, openApp, sendApiRequest, test } from '../support/app';
import { bookFlight, holdFlight, openBooking } from '../support/bookings';
import saveScreenshot from '../support/screenshot';
import saveLoadedScreenshot from '../support/saveLoadedScreenshot';

test('customer view', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 5_000_000 });
  const booking = await bookFlight(agency, [createLeg('DEL', 'BOM', 9)], { markupPaise: 30_000 });
  await holdFlight(agency, [createLeg('BOM', 'CCU', 12)], { markupPaise: 30_000 });
  await sendApiRequest(agency, 'POST', `/bookings/${booking.id}/invoices`, {
    priceMode: 'net',
    customerName: 'Rohan Iyer',
  });
  await openApp(page, agency);
  await getButton(page, 'Turn on customer view').click();
  await saveScreenshot(page, 'customer-view-home');
  await openTab(page, 'Wallet');
  await saveScreenshot(page, 'customer-view-wallet');
  await openTab(page, 'Home');
  await getButton(page, /^Pay for/).click();
  await saveLoadedScreenshot(page, 'Show amount and pay', 'customer-view-payment');
  await getButton(page, 'Back').click();

  await openBooking(page, booking);
  await getButton(page, 'Fare rules').click();
  await saveScreenshot(page, 'customer-view-rules');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel').click();
  await saveLoadedScreenshot(page, 'Customer view is on.', 'customer-view-cancel');
  await getButton(page, 'Close').click();
  await getButton(page, 'Invoice').click();
  await getButton(page, /^Booking statement/).click();
  await saveScreenshot(page, 'customer-view-statement');
});
