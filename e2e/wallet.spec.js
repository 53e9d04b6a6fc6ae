import { readFileSync } from 'node:fs';

import { openSetting, openTab, setWebhookRule, startTopUp } from './support/agency';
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

for (const method of ['UPI', 'Debit card', 'Net banking', 'Wallets', 'EMI', 'Pay later']) {
  test(`a top-up by ${method} reaches the balance`, async ({ page }) => {
    const agency = await createAgency();
    await setWebhookRule(agency, { delaySeconds: 0 });
    await openApp(page, agency);

    await getButton(await startTopUp(page, '1024.10', method), 'Pay ₹1,024.10').click();

    await expect(getGroup(page, 'Balance now')).toContainText('₹1,024.10');
  });
}

test('a declined card shows why, and Try again keeps the amount', async ({ page }) => {
  await openApp(page, await createAgency());
  const checkout = await startTopUp(page, '5000', 'Credit card');
  await checkout.getByLabel('Card number').fill('4000 0000 0000 0002');
  await getButton(checkout, 'Pay ₹5,000').click();

  await expect(getText(page, 'The bank declined the card')).toBeVisible();
  await getButton(page, 'Try again').click();

  await expect(getField(page, 'Amount')).toHaveValue('5000');
});

test('the ledger filters by type and links to a booking', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 5_000_000 });
  const booking = await bookFlight(agency, [createLeg('DEL', 'PNQ', 21)]);
  await openApp(page, agency);
  await openTab(page, 'Wallet');
  await expect(getText(page, 'Opening deposit')).toBeVisible();

  await page.getByRole('radio', { name: 'Bookings' }).click();
  await expect(getText(page, 'Opening deposit')).toBeHidden();
  await getButton(page, new RegExp(booking.reference)).click();

  await expect(getText(page, booking.pnr).first()).toBeVisible();
});

test('the ledger exports as a spreadsheet', async ({ page }) => {
  await openApp(page, await createAgency({ balancePaise: 100 }));
  await openSetting(page, 'Export to Excel');
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Share file').click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^ledger-.*\.xlsx$/);
  expect(readFileSync(await download.path()).includes('xl/worksheets/sheet1.xml')).toBe(true);
});
