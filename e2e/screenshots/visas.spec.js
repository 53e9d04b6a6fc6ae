import { createUniqueName, openTab } from '../support/agency';
import { createAgency, expect, getButton, getText, openApp, test } from '../support/app';
import { savePdf } from '../support/bookings';
import { openConsole, openRecord, runAction } from '../support/console';
import saveScreenshot from '../support/screenshot';
import {
  issueVisa,
  openVisaDocuments,
  requestDelivery,
  submitVisa,
  VISA_PDF,
} from '../support/visas';

test('visas', async ({ page }) => {
  const name = createUniqueName('Sharma Tours');
  const saveStep = step => saveScreenshot(page, `visa-${step}`);
  await openApp(page, await createAgency({ name, balancePaise: 10_000_000 }));
  await openVisaDocuments(page, saveStep);
  await submitVisa(page, saveStep);
  await saveStep('submitted');
  await getButton(page, 'Print voucher').click();
  await savePdf(page, 'visa-voucher');

  const consolePage = await openConsole(page);
  await openRecord(consolePage, 'Visa applications', name);
  await consolePage.screenshot({ path: 'screenshots/console/visa.png', fullPage: true });
  await runAction(consolePage, 'Start the review');
  await issueVisa(consolePage, VISA_PDF);
  await openRecord(consolePage, 'Visa catalogue', 'Vietnam');
  await consolePage.getByRole('link', { name: 'Edit' }).click();
  await consolePage.screenshot({ path: 'screenshots/console/visa-type.png', fullPage: true });

  await expect(getButton(page, 'Share visa.pdf')).toBeVisible();
  await saveStep('issued');
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(getText(page, 'Issued')).toBeVisible();
  await saveStep('home');
});

test('forex and SIM', async ({ page }) => {
  const saveStep = step => saveScreenshot(page, `forex-sim-${step}`);
  await openApp(page, await createAgency());
  await getButton(page, 'Forex/SIM').click();
  await expect(getText(page, 'No requests yet')).toBeVisible();
  await saveStep('empty');
  await requestDelivery(page, 'forex', saveStep);
  await requestDelivery(page, 'sim', saveStep);
  await saveStep('list');
  await getButton(page, /^THB 2,500/).click();
  await saveStep('request');
});
