import { openTab } from '../support/agency';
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
import { openFlightReview } from '../support/flights';
import saveScreenshot from '../support/screenshot';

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

test('home and search while offline', async ({ page, context }) => {
  await openFundedApp(page);
  await expect(getText(page, 'No upcoming trips')).toBeVisible();
  await context.setOffline(true);
  await saveScreenshot(page, 'home-offline');
  await getButton(page, 'Flights').click();
  await saveScreenshot(page, 'flight-search-offline');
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
