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
  pickDate,
  test,
} from './support/app';
import { bookFlight, downloadPdf, readPdfText } from './support/bookings';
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

test('bookings on the 12th and 20th get dots, and each day opens its booking', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  const month = getFutureDate(45).slice(0, 7);
  const bookings = [
    await bookFlight(agency, [{ origin: 'BLR', destination: 'CCU', date: `${month}-12` }]),
    await bookFlight(agency, [{ origin: 'CCU', destination: 'MAA', date: `${month}-20` }]),
  ];
  await openApp(page, agency);
  await openTab(page, 'Bookings');

  for (const booking of bookings) {
    await pickDate(page, booking.travelDate);
    await expect(getButton(page, /has bookings/)).toHaveText(['12', '20']);
    await getButton(page, new RegExp(booking.title)).click();
    await expect(getText(page, booking.reference)).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('offline, a banner shows, search is disabled and an existing ticket opens', async ({
  page,
  context,
}) => {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  const booking = await bookFlight(agency, [
    { origin: 'BLR', destination: 'DEL', date: getFutureDate(3) },
  ]);
  const ticketResponse = page.waitForResponse('**/preview/pdf');
  await openApp(page, agency);
  await (await ticketResponse).finished();

  await context.setOffline(true);

  await expect(getText(page, 'You’re offline.')).toBeVisible();
  await getButton(page, 'Flights').click();
  await expect(getButton(page, 'Search flights')).toBeDisabled();
  await getButton(page, 'Back').click();
  await getButton(page, new RegExp(booking.title)).click();
  await getButton(page, 'Print ticket').click();
  expect(await readPdfText(await downloadPdf(page))).toContain(booking.pnr);
});
