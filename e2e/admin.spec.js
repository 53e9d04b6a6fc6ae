import { readFile } from 'node:fs/promises';

import {
  claimDeposit,
  createUniqueName,
  openSetting,
  openTab,
  setWebhookRule,
  startTopUp,
  submitKyc,
} from './support/agency';
import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getField,
  getGroup,
  getText,
  openApp,
  test,
} from './support/app';
import { bookFlight } from './support/bookings';
import { openConsole, openRecord, runAction } from './support/console';
import {
  issueVisa,
  openVisaDocuments,
  requestDelivery,
  submitVisa,
  VISA_PDF,
} from './support/visas';

async function openNewAgency(page, fields) {
  const name = createUniqueName('Sharma Tours');
  const agency = await createAgency({ name, ...fields });
  await openApp(page, agency);
  return { ...agency, name };
}

test('a rejected KYC shows its reason, and a new upload is approved', async ({ page }) => {
  const { name } = await openNewAgency(page, { kycStatus: 'pending_kyc' });
  await getButton(page, 'Open KYC').click();
  await submitKyc(page);
  const consolePage = await openConsole(page);

  await openRecord(consolePage, 'KYC reviews', name);
  await expect(consolePage.getByRole('img', { name: 'PAN card' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await runAction(consolePage, 'Reject', { Reason: 'The PAN card is blurred' });
  await expect(getText(page, 'The PAN card is blurred')).toBeVisible();

  await getButton(page, 'Upload again').click();
  await submitKyc(page);
  await openRecord(consolePage, 'KYC reviews', name);
  await runAction(consolePage, 'Approve');
  await expect(getText(page, 'Your agency is verified')).toBeVisible();
});

test('a deposit claim is credited once approved', async ({ page }) => {
  const { name } = await openNewAgency(page);
  await openTab(page, 'Wallet');
  await claimDeposit(page, '25,000', createUniqueName('UTR'));
  await expect(getText(page, 'Pending').last()).toBeVisible();
  const consolePage = await openConsole(page);

  await openRecord(consolePage, 'Deposit claims', name);
  await runAction(consolePage, 'Approve');

  await getButton(page, 'Back').click();
  await expect(getGroup(page, 'Balance')).toContainText('₹25,000');
});

test('a credit limit reaches the app and the audit log', async ({ page }) => {
  const { name } = await openNewAgency(page);
  const consolePage = await openConsole(page);
  await consolePage.getByLabel('Agencies', { exact: true }).fill(name);
  await getButton(consolePage, 'Search agencies').click();
  await consolePage.getByRole('link', { name }).click();

  await runAction(consolePage, 'Set credit limit', {
    'Credit limit': '50,000',
    Reason: 'Bank guarantee',
  });

  await expect(getGroup(page, 'Balance')).toContainText('Credit limit ₹50,000');
  await openRecord(consolePage, 'Audit log', name);
  await expect(consolePage.getByRole('main')).toContainText(/ops-.*@example.com.*Bank guarantee/s);
});

test('suspension shows in the app until the agency is reactivated', async ({ page }) => {
  const { name } = await openNewAgency(page);
  const consolePage = await openConsole(page);
  await openRecord(consolePage, 'Agencies', name);

  await runAction(consolePage, 'Suspend');
  await expect(getText(page, /Your agency is suspended/)).toBeVisible();

  await runAction(consolePage, 'Reactivate');
  await expect(getText(page, /Your agency is suspended/)).toBeHidden();
});

test('a payment with a wrong webhook is credited from its case', async ({ page }) => {
  const agency = await openNewAgency(page);
  await setWebhookRule(agency, { amountPaise: 1, delaySeconds: 0 });
  await getButton(await startTopUp(page, '7000', 'UPI'), 'Pay ₹7,000').click();
  const consolePage = await openConsole(page);

  await expect(() => openRecord(consolePage, 'Reconciliation cases', agency.name)).toPass();
  await runAction(consolePage, 'Credit the payment');

  await expect(getGroup(page, 'Balance now')).toContainText('₹7,000');
});

test('a booking is found by its PNR', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 5_000_000 });
  const booking = await bookFlight(agency, [createLeg('BOM', 'JAI', 26)]);
  const consolePage = await openConsole(page);

  await consolePage.getByLabel('Bookings', { exact: true }).fill(booking.pnr.toLowerCase());
  await getButton(consolePage, 'Search bookings').click();

  await expect(consolePage.getByRole('link', { name: booking.reference })).toBeVisible();
});

test('a deletion waits for the balance, and runs after a payout', async ({ page }) => {
  const { name, password } = await openNewAgency(page, { balancePaise: 120_000 });
  await openSetting(page, 'Delete my data');
  await getButton(page, 'Delete agency').click();
  await getField(page, 'Your password').fill(password);
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'It runs by itself once these are closed.')).toBeVisible();
  const consolePage = await openConsole(page);

  await openRecord(consolePage, 'Agencies', name);
  await runAction(consolePage, 'Record a payout', { Amount: '1200', Reference: 'UTR998877' });
  await openRecord(consolePage, 'Deletions', name);
  await runAction(consolePage, 'Delete now');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a visa is reviewed and issued, and the agent shares it', async ({ page }) => {
  const { name } = await openNewAgency(page, { balancePaise: 10_000_000 });
  await openVisaDocuments(page);
  await submitVisa(page);
  await expect(getButton(page, 'Cancel')).toBeVisible();
  const consolePage = await openConsole(page);

  await openRecord(consolePage, 'Visa applications', name);
  await runAction(consolePage, 'Start the review');
  await expect(page.getByRole('heading', { name: 'In review' })).toBeVisible();
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await issueVisa(consolePage, VISA_PDF);

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share visa.pdf').click();
  expect(await readFile(await (await downloadPromise).path())).toEqual(VISA_PDF);
});

test('a currency request is dispatched and delivered', async ({ page }) => {
  const { name } = await openNewAgency(page);
  await getButton(page, 'Forex/SIM').click();
  await requestDelivery(page, 'forex');
  const consolePage = await openConsole(page);

  await openRecord(consolePage, 'Forex and SIM', name);
  await consolePage.getByRole('link', { name: 'Dispatch', exact: true }).click();
  await consolePage.getByLabel('Courier and tracking number').fill('Blue Dart 123');
  await getButton(consolePage, 'Dispatch').click();
  await expect(getButton(page, /^THB 2,500.*Dispatched/)).toBeVisible();
  await runAction(consolePage, 'Mark as delivered');

  await getButton(page, /^THB 2,500.*Delivered/).click();
  await expect(getText(page, 'Blue Dart 123')).toBeVisible();
});
