import {
  createRegistration,
  openSetting,
  readSmsCode,
  signIn,
  uploadImage,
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
  sendApiRequest,
  test,
} from './support/app';
import { bookFlight, downloadPdf, openBooking, readPdfText } from './support/bookings';
import { openFlightReview } from './support/flights';
import { ADULT, bookAndPay, fillTraveller } from './support/review';
import { createFlightScope, setFare } from './support/sandbox';

const getHomeTab = page => page.getByRole('tab', { name: 'Home' });

async function setPasswordWithCode(page, mobile, password) {
  await page.goto('/');
  await getField(page, 'Mobile number or e-mail').fill(mobile);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await readSmsCode(mobile));
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();
  await expect(getHomeTab(page)).toBeVisible();
}

test('a changed password signs in after signing out', async ({ page }) => {
  const agency = await createAgency();
  await openApp(page, agency);
  await openSetting(page, 'Change password');
  await getField(page, 'Current password').fill(agency.password);
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'Password changed')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await signIn(page, agency.email, 'a new password');

  await expect(getHomeTab(page)).toBeVisible();
});

test('the logo and header are previewed and saved', async ({ page }) => {
  const agency = await createAgency();
  await openApp(page, agency);
  await openSetting(page, 'Logo and invoice header');
  await uploadImage(page, 'Add your logo');
  await getField(page, 'Office address').fill('12 Fort Road, Mumbai');
  await getField(page, 'Phone').fill('022 2261 0000');
  await getField(page, 'E-mail').fill('desk@example.com');
  await expect(getGroup(page, 'Preview')).toContainText('12 Fort Road, Mumbai · Maharashtra');
  await getButton(page, 'Save header').click();
  await expect(getText(page, 'Invoice header saved')).toBeVisible();

  expect(await sendApiRequest(agency, 'GET', '/agency/branding')).toMatchObject({
    address: '12 Fort Road, Mumbai',
    logoDataUrl: expect.stringMatching(/^data:image\/jpeg/),
  });
});

test('a fixed markup per traveller is saved', async ({ page }) => {
  await openApp(page, await createAgency());
  await openSetting(page, 'Default markups');
  await getButton(page, /^Hotels No markup/).click();
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await getField(page, 'Amount').fill('250');
  await page.getByRole('radio', { name: 'Per traveller' }).click();
  await getButton(page, 'Save markup').click();

  await expect(getButton(page, /^Hotels/)).toContainText('₹250 per traveller');
});

test('an invited user joins, and is signed out once removed', async ({ page, browser }) => {
  const { mobile, email } = createRegistration();
  await openApp(page, await createAgency());
  await openSetting(page, 'Users');
  await getButton(page, 'Add a user').click();
  await getField(page, 'Name').fill('Ravi Nair');
  await getField(page, 'Mobile number').fill(mobile);
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, /^Ravi Nair/)).toContainText('Invited');
  const staffPage = await browser.newPage();
  await setPasswordWithCode(staffPage, mobile, 'ravi’s password');

  await getButton(page, /^Ravi Nair/).click();
  await getButton(page, 'Remove user').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(staffPage, 'Sign in')).toBeVisible();
  await staffPage.close();
});

test('earnings add markup and commission', async ({ page }) => {
  const leg = createLeg('DEL', 'IXC', 23);
  await setFare({ scope: createFlightScope(leg), netPaise: 500_000, commissionPaise: 12_000 });
  const agency = await createAgency({ balancePaise: 500_000 });
  await bookFlight(agency, [leg], { markupPaise: 20_000 });
  await openApp(page, agency);

  await openSetting(page, 'Earnings');

  await expect(getGroup(page, 'By product')).toContainText(/Flights.*₹320/);
  await expect(getGroup(page, 'By user')).toContainText(/Asha Mehta.*₹320/);
});

test('a deletion with nothing open signs the user out for good', async ({ page }) => {
  const agency = await createAgency();
  await openApp(page, agency);
  await openSetting(page, 'Delete my data');
  await getButton(page, 'Delete agency').click();
  await getField(page, 'Your password').fill(agency.password);
  await getButton(page, 'Delete').click();

  await signIn(page, agency.email, agency.password);

  await expect(getText(page, /password is not right/)).toBeVisible();
});

test('a staff user books from the agency’s balance', async ({ page }) => {
  const leg = createLeg('IXC', 'BLR', 26);
  await setFare({ scope: createFlightScope(leg), netPaise: 500_000 });
  await openApp(page, await createAgency({ role: 'staff', balancePaise: 800_000 }));
  await openFlightReview(page, leg);
  await fillTraveller(page, 'Adult 1', ADULT);

  await bookAndPay(page);

  await getButton(page, 'Back').click();
  await expect(getGroup(page, 'Balance')).toContainText('₹3,000');
});

test('a corporate booker’s company is the invoice’s customer', async ({ page }) => {
  const agency = await createAgency({ role: 'corporate', balancePaise: 5_000_000 });
  const gst = {
    gstin: '27AAACR5055K1Z7',
    companyName: 'Konkan Steel',
    address: '4 Nariman Point, Mumbai',
    email: 'accounts@example.com',
    mobile: '9876543210',
  };
  const booking = await bookFlight(agency, [createLeg('IXC', 'BOM', 27)], { gst });
  await openApp(page, agency);
  await openBooking(page, booking);

  await getButton(page, 'Invoice').click();
  await getButton(page, 'New invoice').click();
  await getButton(page, 'Issue invoice').click();

  expect(await readPdfText(await downloadPdf(page))).toMatch(/Konkan Steel.*27AAACR5055K1Z7/s);
});
