import {
  createRegistration,
  IMAGE_PATH,
  openTab,
  readSmsCode,
  releaseWebhooks,
  setWebhookRule,
  startTopUp,
  submitRegistration,
  uploadLogo,
} from './support/agency';
import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getField,
  getFutureDate,
  getGroup,
  getText,
  openApp,
  openFundedApp,
  pickDate,
  sendApiRequest,
  test,
} from './support/app';
import { bookFlight, downloadPdf, listPdfImageSizes, readPdfText } from './support/bookings';
import { openFlightReview } from './support/flights';
import { openHotelReview } from './support/hotels';
import { buildHotelPackage, createStayScope } from './support/packages';
import { ADULT, bookAndPay, fillTraveller, fillTwoAdults, swipeToPay } from './support/review';
import {
  createFlightScope,
  failCalls,
  listOrders,
  refuseCalls,
  setFare,
  setHoldSeconds,
} from './support/sandbox';
import { openVisaDocuments } from './support/visas';

test('a new registration is pending KYC, and Book is disabled with the reason', async ({
  page,
}) => {
  const registration = createRegistration();
  await page.goto('/');
  await submitRegistration(page, registration);
  await getField(page, 'Code').fill(await readSmsCode(registration.mobile));
  await expect(getText(page, 'KYC pending.')).toBeVisible();

  await openFlightReview(page, createLeg('MAA', 'CCU', 11));

  await expect(getButton(page, 'Book')).toBeDisabled();
  await expect(
    getText(page, 'You can book once your PAN and GST documents are approved.'),
  ).toBeVisible();
});

test('an agency with no balance is asked to top up ₹5,000 for a ₹5,000 flight', async ({
  page,
}) => {
  const leg = createLeg('MAA', 'PNQ', 12);
  await setFare({ scope: createFlightScope(leg), netPaise: 500_000 });
  await openApp(page, await createAgency());
  await openFlightReview(page, leg);
  await expect(getText(page, 'Top up ₹5,000')).toBeVisible();

  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();

  await expect(getButton(page, 'Top up ₹5,000 and book')).toBeVisible();
  await expect(getButton(page, /^Swipe to pay/)).toBeHidden();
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

test('a 5% flight markup on a net of ₹4,000 shows a selling price of ₹4,200', async ({ page }) => {
  const leg = createLeg('MAA', 'JAI', 13);
  await setFare({ scope: createFlightScope(leg), netPaise: 400_000 });
  const agency = await createAgency();
  const rule = { type: 'percent', value: '5', appliesTo: 'per_booking' };
  await sendApiRequest(agency, 'PUT', '/markup-rules/flight', rule);
  await openApp(page, agency);

  await openFlightReview(page, leg);

  await expect(getGroup(page, 'Selling price')).toContainText('₹4,200');
});

test('a ticket printed with no price has the agency’s logo and no fare figures', async ({
  page,
}) => {
  const leg = createLeg('MAA', 'AMD', 14);
  await setFare({ scope: createFlightScope(leg), netPaise: 432_100 });
  await openApp(page, await createAgency({ balancePaise: 1_000_000 }));
  await uploadLogo(page);
  await openFlightReview(page, leg);
  await fillTraveller(page, 'Adult 1', ADULT);
  await bookAndPay(page);

  await getButton(page, 'Print ticket').click();
  await page.getByRole('radio', { name: /No price/ }).click();
  const download = await downloadPdf(page);

  const text = await readPdfText(download);
  expect(text).toContain('Mr Rohan Iyer');
  expect(text).not.toMatch(/₹|4,321|Total/);
  expect(await listPdfImageSizes(download)).toEqual(['192x192']);
});

test('a hold that runs out fails the booking, and its debit is refunded', async ({ page }) => {
  const leg = createLeg('MAA', 'LKO', 15);
  await setFare({ scope: createFlightScope(leg), netPaise: 500_000 });
  const agency = await createAgency({ balancePaise: 1_000_000 });
  // pytest covers the real 15 minutes. Here the supplier's hold is short, and it never confirms.
  await setHoldSeconds({ scope: { email: agency.email }, seconds: 15 });
  await failCalls({ scope: { email: agency.email }, operation: 'confirm_order' });
  await openApp(page, agency);
  await openFlightReview(page, leg);
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();

  await swipeToPay(page);

  await expect(page.getByRole('heading', { name: 'Failed' })).toBeVisible({ timeout: 45_000 });
  await expect(getText(page, '₹5,000 is back in your balance.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getGroup(page, 'Balance')).toContainText('₹10,000');
});

test('a hotel cancelled before its free-cancellation deadline is refunded in full', async ({
  page,
}) => {
  await setFare({
    scope: { details: { hotelId: 'udaipur-h0' } },
    netPaise: 600_000,
    commissionPaise: 60_000,
  });
  await openApp(page, await createAgency({ balancePaise: 1_000_000 }));
  await openHotelReview(page, 'Udaipur');
  await fillTwoAdults(page);
  await bookAndPay(page);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel booking').click();

  await expect(page.getByRole('heading', { name: 'Refunded' })).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Wallet');
  await expect(getButton(page, /Refund.*\+ ₹6,000/)).toBeVisible();
  await expect(getGroup(page, 'Balance')).toContainText('₹10,000');
});

test('an international booking with a passport that expires in 3 months shows an error', async ({
  page,
}) => {
  await openFundedApp(page);
  await openFlightReview(page, createLeg('DEL', 'DXB', 10));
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
  const booking = await bookFlight(agency, [createLeg('BLR', 'DEL', 3)]);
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

test('when a package’s second hotel fails, the first is cancelled and the balance is restored', async ({
  page,
}) => {
  const agency = await createAgency({ balancePaise: 50_000_000 });
  const [firstScope, secondScope] = [25, 27].map(dayCount => ({
    email: agency.email,
    ...createStayScope(dayCount),
  }));
  await refuseCalls({ scope: secondScope, operation: 'confirm_order' });
  await openApp(page, agency);
  await buildHotelPackage(page, 25);
  await getButton(page, 'Review').click();
  await fillTwoAdults(page);

  await getButton(page, 'Book').click();
  await swipeToPay(page);

  await expect(page.getByRole('alert')).toContainText('Munnar: This sold out');
  await expect(getButton(page, /Kochi.*Cancelled/)).toBeVisible();
  expect(await listOrders(firstScope)).toMatchObject([{ state: 'cancelled', issueCount: 1 }]);
  await getButton(page, 'Back').click();
  await expect(getGroup(page, 'Balance')).toContainText('₹5,00,000');
});

test('with the camera denied, the visa flow offers the file picker and the upload succeeds', async ({
  page,
}) => {
  await openApp(page, await createAgency());
  await page.evaluate(() => localStorage.setItem('preview.camera', 'denied'));
  await openVisaDocuments(page);
  await getButton(page, 'Add a photo').click();

  await getButton(page, 'Camera').click();

  await expect(getText(page, /Camera access is off/)).toBeVisible();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Files').click();
  await (await chooserPromise).setFiles(IMAGE_PATH);
  await expect(getButton(page, /^Photo.*Uploaded/)).toBeVisible();
});
