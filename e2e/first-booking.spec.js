import {
  createRegistration,
  payByCard,
  readSmsCode,
  submitKyc,
  submitRegistration,
  uploadLogo,
} from './support/agency';
import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from './support/app';
import { downloadPdf, listPdfImageSizes, readPdfText } from './support/bookings';
import { openConsole, openRecord, runAction } from './support/console';
import { openFlightReview, selectFare } from './support/flights';
import { ADULT, fillTraveller } from './support/review';
import { createFlightScope, setFare, setHoldSeconds } from './support/sandbox';

test('a new agent registers, is approved, pays by card and opens a branded ticket', async ({
  page,
}) => {
  test.slow();
  const registration = createRegistration();
  await page.goto('/');
  await submitRegistration(page, registration);
  await getField(page, 'Code').fill(await readSmsCode(registration.mobile));
  await getButton(page, 'Open KYC').click();
  await submitKyc(page);

  const consolePage = await openConsole(page);
  await openRecord(consolePage, 'KYC reviews', registration.agencyName);
  await runAction(consolePage, 'Approve');
  // Chromium slows a background tab to one frame a second.
  await page.bringToFront();
  await expect(getText(page, 'Your agency is verified')).toBeVisible();
  await getButton(page, 'Back').click();
  await uploadLogo(page);

  await openFlightReview(page, createLeg('CCU', 'GAU', 16));
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();
  await page.getByRole('radio', { name: /^Credit card/ }).click();
  const checkout = page.context().waitForEvent('page');
  await getButton(page, /^Top up ₹.* and book$/).click();
  await payByCard(await checkout);

  await getButton(page, 'Print ticket').click({ timeout: 30_000 });
  const download = await downloadPdf(page);
  expect(await readPdfText(download)).toContain(registration.agencyName);
  expect(await listPdfImageSizes(download)).toHaveLength(1);
});

test('an unpaid hold runs out, and rebooking keeps the traveller', async ({ page }) => {
  const leg = createLeg('CCU', 'BBI', 17);
  const agency = await createAgency({ balancePaise: 1_000_000 });
  await setFare({ scope: createFlightScope(leg), netPaise: 500_000 });
  await setHoldSeconds({ scope: { email: agency.email }, seconds: 4 });
  await openApp(page, agency);
  await openFlightReview(page, leg);
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();
  await expect(
    getText(page, 'The time ran out before this was booked. Nothing was charged.'),
  ).toBeVisible();

  await getButton(page, 'Rebook').click();
  await selectFare(page);
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'First name')).toHaveValue('Rohan');
});
