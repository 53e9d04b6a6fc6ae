import { openSetting, openTab } from '../support/agency';
import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getGroup,
  getText,
  openApp,
  openFundedApp,
  test,
} from '../support/app';
import { bookFlight } from '../support/bookings';
import { openFlightReview } from '../support/flights';
import saveScreenshot from '../support/screenshot';
import saveLoadedScreenshot from '../support/saveLoadedScreenshot';

const DATA_REQUESTS = /\/api\/(home|wallet|bookings|ledger)/;

async function saveTabScreenshots(page, state, marker) {
  for (const tabName of ['Home', 'Bookings', 'Wallet']) {
    await openTab(page, tabName);
    await expect(marker.first()).toBeVisible();
    await saveScreenshot(page, `${tabName.toLowerCase()}-${state}`);
  }
}

test('tabs while loading', async ({ page }) => {
  await page.route(DATA_REQUESTS, () => {});
  await openFundedApp(page);
  await saveTabScreenshots(page, 'loading', page.getByRole('progressbar', { name: 'Loading' }));
});

test('tabs when the server is unreachable', async ({ page }) => {
  await page.route(DATA_REQUESTS, route => route.abort());
  await openFundedApp(page);
  await saveTabScreenshots(page, 'error', getButton(page, /Retry/));
});

test('home, wallet and search while offline', async ({ page, context }) => {
  await openFundedApp(page);
  await expect(getText(page, 'No upcoming trips')).toBeVisible();
  await context.setOffline(true);
  await saveScreenshot(page, 'home-offline');
  await openTab(page, 'Wallet');
  await saveLoadedScreenshot(page, 'Not available offline', 'wallet-offline');
  await openTab(page, 'Home');
  await getButton(page, 'Flights').click();
  await saveScreenshot(page, 'flight-search-offline');
});

test('screens with nothing to list', async ({ page }) => {
  await openFundedApp(page);
  await getButton(page, 'Needs attention').click();
  await saveLoadedScreenshot(page, 'Nothing needs attention', 'alerts-empty');
  await getButton(page, 'Back').click();
  await openSetting(page, 'Earnings');
  await saveLoadedScreenshot(page, 'No earnings in this month', 'earnings-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Saved customers').click();
  await saveLoadedScreenshot(page, 'Nothing saved yet', 'saved-customers-empty');
});

test('a booking while it loads, and when it fails to', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  const booking = await bookFlight(agency, [createLeg('DEL', 'BOM', 7)]);
  const bookingRequests = new RegExp(`/api/bookings/(upcoming|${booking.id})$`);
  const heldRoutes = [];
  await page.route(bookingRequests, route => heldRoutes.push(route));
  await openApp(page, agency);
  await getButton(page, new RegExp(booking.title)).click();
  await saveScreenshot(page, 'booking-loading');

  await page.route(bookingRequests, route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await saveLoadedScreenshot(page, 'That didn’t load', 'booking-error');
});

test('a staff user', async ({ page }) => {
  await openApp(page, await createAgency({ role: 'staff', balancePaise: 10_000_000 }));
  await expect(getText(page, 'No upcoming trips')).toBeVisible();
  await saveScreenshot(page, 'home-staff');
  await openTab(page, 'Agency');
  await saveScreenshot(page, 'agency-staff');
});

test('a corporate booker', async ({ page }) => {
  await openApp(page, await createAgency({ role: 'corporate', balancePaise: 10_000_000 }));
  await openFlightReview(page, createLeg('DEL', 'BOM', 7));
  await getButton(page, 'Book').click();
  await expect(getGroup(page, 'Adult 1').getByRole('alert').first()).toBeVisible();
  await saveScreenshot(page, 'flight-review-corporate');
});
