import { claimDeposit, openTab, submitKyc } from '../support/agency';
import { createAgency, createLeg, getButton, openApp, test } from '../support/app';
import { bookFlight } from '../support/bookings';
import { openConsole } from '../support/console';
import { expectAccessiblePage } from '../support/screenshot';
import { openVisaDocuments, submitVisa } from '../support/visas';

async function saveConsoleScreenshot(consolePage, name) {
  await consolePage.screenshot({ path: `screenshots/console/${name}.png`, fullPage: true });
  await expectAccessiblePage(consolePage, name);
}

async function fillQueues(page) {
  await openApp(page, await createAgency({ kycStatus: 'pending_kyc' }));
  await getButton(page, 'Open KYC').click();
  await submitKyc(page);
  await page.goto('/api/me');
  await page.evaluate(() => localStorage.clear());

  const agency = await createAgency({ balancePaise: 10_000_000 });
  await bookFlight(agency, [createLeg('BOM', 'JAI', 26)]);
  await openApp(page, agency);
  await openVisaDocuments(page);
  await submitVisa(page);

  await openApp(page, agency);
  await openTab(page, 'Wallet');
  await claimDeposit(page, '25,000', 'UTR4471902');
}

test('every page of the admin console, and its first record', async ({ page }) => {
  await fillQueues(page);
  const consolePage = await openConsole(page);

  for (const menuLink of await consolePage.getByRole('navigation').getByRole('link').all()) {
    await menuLink.click();
    const name = new URL(consolePage.url()).pathname.split('/')[2] || 'dashboard';
    await saveConsoleScreenshot(consolePage, name);
    const recordLink = consolePage.getByRole('row').getByRole('link').first();
    if (await recordLink.isVisible()) {
      await recordLink.click();
      await saveConsoleScreenshot(consolePage, `${name}-record`);
    }
  }
});
