import {
  createRegistration,
  openTab,
  readSmsCode,
  releaseWebhooks,
  setWebhookRule,
  startTopUp,
  submitRegistration,
} from './support/agency';
import {
  createAgency,
  expect,
  getButton,
  getField,
  getFutureDate,
  getGroup,
  getText,
  openApp,
  test,
} from './support/app';
import { openFlightReview } from './support/flights';
import { ADULT, fillTraveller } from './support/review';

test('a new registration is pending KYC, and Book is disabled with the reason', async ({
  page,
}) => {
  const registration = createRegistration();
  await page.goto('/');
  await submitRegistration(page, registration);
  await getField(page, 'Code').fill(await readSmsCode(registration.mobile));
  await getButton(page, 'Verify').click();
  await expect(getText(page, 'KYC pending.')).toBeVisible();

  await openFlightReview(page, { origin: 'MAA', destination: 'CCU', date: getFutureDate(11) });

  await expect(getButton(page, 'Book')).toBeDisabled();
  await expect(
    getText(page, 'You can book once your PAN and GST documents are approved.'),
  ).toBeVisible();
});

test('a card top-up is pending until the webhook, then settled', async ({ page }) => {
  const agency = await createAgency();
  await setWebhookRule(agency, { mode: 'hold' });
  await openApp(page, agency);
  await openTab(page, 'Wallet');

  const checkout = await startTopUp(page, '10,000', 'Credit card');
  await checkout.getByLabel('Card number').fill('4111 1111 1111 1111');
  await getButton(checkout, 'Pay ₹10,000').click();
  await expect(checkout.getByText('Payment successful')).toBeVisible();
  await getButton(page, 'Done').click();

  const entry = getButton(page, /Credit card top-up/);
  await expect(entry).toContainText('Pending');
  await expect(getGroup(page, 'Balance').getByText('₹10,000')).toBeHidden();

  await releaseWebhooks(agency);

  await expect(entry).toContainText('+ ₹10,000');
  await expect(entry).not.toContainText('Pending');
  await expect(getGroup(page, 'Balance')).toContainText('₹10,000');
});

test('an international booking with a passport that expires in 3 months shows an error', async ({
  page,
}) => {
  await openApp(page, await createAgency({ balancePaise: 10_000_000 }));
  await openFlightReview(page, { origin: 'DEL', destination: 'DXB', date: getFutureDate(10) });
  const passport = { dob: '01/05/1990', passportNo: 'Z1234567', passportExpiry: getFutureDate(90) };
  await fillTraveller(page, 'Adult 1', { ...ADULT, ...passport });

  await getButton(page, 'Book').click();

  await expect(getGroup(page, 'Adult 1')).toContainText(
    'The passport must be valid for at least 6 months after the trip.',
  );
});
