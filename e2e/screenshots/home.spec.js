import { createAgency, createLeg, expect, getButton, getText, openApp, test } from '../support/app';
import { bookFlight } from '../support/bookings';
import saveScreenshot from '../support/screenshot';

test('home of a new agency', async ({ page }) => {
  await openApp(page, await createAgency({ kycStatus: 'pending_kyc' }));
  await expect(getText(page, 'No upcoming trips')).toBeVisible();
  await saveScreenshot(page, 'home-new-agency');
});

test('home with a long name and a large balance', async ({ page }) => {
  const name = 'Shree Venkateshwara Tours and Travels Co';
  await openApp(
    page,
    await createAgency({ name, balancePaise: 1_234_567_890, creditLimitPaise: 5_000_000 }),
  );
  await expect(getText(page, 'No upcoming trips')).toBeVisible();
  await saveScreenshot(page, 'home-long-content');
});

test('home with upcoming trips', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 20_000_000, creditLimitPaise: 5_000_000 });
  await bookFlight(agency, [createLeg('DEL', 'BOM', 1)], { markupPaise: 30_000, hasSeat: true });
  await bookFlight(agency, [createLeg('BLR', 'GOI', 5)], {
    markupPaise: 90_000,
    travellerCount: 2,
  });
  await bookFlight(agency, [createLeg('BOM', 'JAI', 9)], { markupPaise: 45_000 });
  await openApp(page, agency);
  await expect(getButton(page, /Mumbai to Jaipur/)).toBeVisible();
  await saveScreenshot(page, 'home');
});
