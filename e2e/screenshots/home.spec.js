import { createAgency, expect, getText, openApp, test } from '../support/app';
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
