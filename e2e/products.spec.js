import {
  createAgency,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  openFundedApp,
  test,
} from './support/app';
import { downloadPdf, readPdfText } from './support/bookings';
import { searchActivities, searchCabs, searchInsurance, searchTransfers } from './support/products';
import { ADULT, bookAndPay, fillTraveller } from './support/review';
import { updateOrders } from './support/sandbox';
import { openVisaDocuments, requestDelivery, submitVisa } from './support/visas';

async function readDocument(page, buttonName) {
  await getButton(page, buttonName).click();
  return readPdfText(await downloadPdf(page));
}

async function bookCab(page, tripType) {
  await searchCabs(page, tripType);
  await getButton(page, /Sedan/).click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await getField(page, 'Pickup address').fill('12 Janpath');
  await bookAndPay(page);
}

test('a cab shows its driver once one is assigned', async ({ page }) => {
  const agency = await openFundedApp(page);
  await bookCab(page, 'One-way');
  await expect(getText(page, 'Driver not assigned yet')).toBeVisible();

  const driver = { name: 'Suresh Kumar', phone: '+91 00000 01234', vehicleNo: 'DL 1Z C 1234' };
  await updateOrders('set_details', { scope: { email: agency.email }, details: { driver } });

  await expect(getText(page, 'Suresh Kumar')).toBeVisible();
});

test('an hourly cab’s voucher has its allowance and extra rates', async ({ page }) => {
  await openFundedApp(page);
  await bookCab(page, 'Hourly');

  const text = await readDocument(page, 'Print voucher');

  expect(text).toContain('80 km · 8 hours');
  expect(text).toContain('₹13 a km · ₹156 an hour');
});

test('the pickup address is kept when another vehicle is chosen', async ({ page }) => {
  await openFundedApp(page);
  await searchCabs(page);
  await getButton(page, /Sedan/).click();
  await getField(page, 'Pickup address').fill('12 Janpath');
  await getButton(page, 'Back').click();

  await getButton(page, /Hatchback/).click();

  await expect(getField(page, 'Pickup address')).toHaveValue('12 Janpath');
});

test('a corporate booker books a cab with the company’s GST details', async ({ page }) => {
  const agency = await createAgency({ role: 'corporate', balancePaise: 10_000_000 });
  await openApp(page, agency);
  await searchCabs(page);
  await getButton(page, /Sedan/).click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await getField(page, 'Pickup address').fill('12 Janpath');
  await getField(page, 'GSTIN').fill('27AAPFU0939F1ZV');
  await getField(page, 'Company name').fill('Iyer Textiles');
  await getField(page, 'Company address').fill('4 Marine Drive, Mumbai');

  await bookAndPay(page);

  await expect(getText(page, '27AAPFU0939F1ZV')).toBeVisible();
});

test('a return cab is cancelled and refunded', async ({ page }) => {
  await openFundedApp(page);
  await bookCab(page, 'Return');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel booking').click();

  await expect(page.getByRole('heading', { name: 'Refunded' })).toBeVisible();
});

test('a transfer is booked with its flight number', async ({ page }) => {
  await openFundedApp(page);
  await searchTransfers(page);
  await getButton(page, /Sedan/).click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await getField(page, 'Flight number').fill('6e2114');
  await bookAndPay(page);

  expect(await readDocument(page, 'Print voucher')).toContain('6E 2114');
});

test('an activity is booked with its option, time slot and ticket types', async ({ page }) => {
  await openFundedApp(page);
  await searchActivities(page);
  await getButton(page, /heritage walk/).click();
  await page.getByRole('radio', { name: /Private/ }).click();
  await page.getByRole('radio', { name: '16:00' }).click();
  await getButton(page, 'Increase Senior').click();
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await bookAndPay(page);

  expect(await readDocument(page, 'Print voucher')).toMatch(
    /16:00[\s\S]*Private[\s\S]*2 × Adult, 1 × Senior/,
  );
});

test('a policy is issued with its nominee and covers', async ({ page }) => {
  await openFundedApp(page);
  const dob = await searchInsurance(page);
  await getButton(page, /Silver/).click();
  await fillTraveller(page, 'Adult 1', {
    ...ADULT,
    dob,
    passportNo: 'Z1234567',
    passportExpiry: '01/01/2060',
  });
  await getField(page, 'Nominee’s full name').fill('Lakshmi Iyer');
  await page.getByRole('radio', { name: 'Spouse' }).click();
  await bookAndPay(page);

  expect(await readDocument(page, 'Print policy')).toMatch(
    /Lakshmi Iyer \(Spouse\)[\s\S]*USD 100,000/,
  );
});

test('an express visa’s voucher has the agency and the delivery speed', async ({ page }) => {
  await openFundedApp(page);
  await openVisaDocuments(page);
  await submitVisa(page);

  const text = await readDocument(page, 'Print voucher');

  expect(text).toContain('Mehta Travels');
  expect(text).toContain('Express · 2 working days');
});

test('a currency request is listed, and cancelled before dispatch', async ({ page }) => {
  await openFundedApp(page);
  await getButton(page, 'Forex/SIM').click();
  await requestDelivery(page, 'forex');

  await getButton(page, /^THB 2,500.*Requested/).click();
  await getButton(page, 'Cancel request').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(page.getByRole('dialog').getByText('Cancelled')).toBeVisible();
});

test('a SIM request is listed with its plan', async ({ page }) => {
  await openFundedApp(page);
  await getButton(page, 'Forex/SIM').click();

  await requestDelivery(page, 'sim');

  await expect(getButton(page, /^SIM, 10 GB · 15 days.*Thailand.*Requested/)).toBeVisible();
});
