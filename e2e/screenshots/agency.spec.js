import {
  claimDeposit,
  createRegistration,
  createUniqueName,
  openSetting,
  openTab,
  signIn,
  startTopUp,
  submitKyc,
  submitRegistration,
  uploadImage,
} from '../support/agency';
import {
  createAgency,
  createLeg,
  getButton,
  getField,
  openApp,
  sendApiRequest,
  test,
} from '../support/app';
import { bookFlight } from '../support/bookings';
import { openConsole, openRecord, runAction } from '../support/console';
import saveScreenshot from '../support/screenshot';
import saveLoadedScreenshot from '../support/saveLoadedScreenshot';

const goBack = page => getButton(page, 'Back').click();

test('sign-in and registration', async ({ page }) => {
  await page.goto('/');
  await saveLoadedScreenshot(page, 'Trade fares.', 'auth-sign-in');
  await signIn(page, '98765 00000', 'wrong password');
  await saveLoadedScreenshot(page, /not right/, 'auth-sign-in-refused');
  await getButton(page, 'Forgot password?').click();
  await saveLoadedScreenshot(page, 'Your account', 'auth-forgot-password');
  await getButton(page, 'Send code').click();
  await saveLoadedScreenshot(page, 'Enter the 6-digit code', 'auth-reset-password');
  await page.goto('/');
  await submitRegistration(page, createRegistration());
  await getField(page, 'Code').fill('481');
  await saveScreenshot(page, 'auth-verify');
  await goBack(page);
  await saveScreenshot(page, 'auth-register');
});

test('KYC and the admin console', async ({ page }) => {
  const name = createUniqueName('Nair Holidays');
  await openApp(page, await createAgency({ name, kycStatus: 'pending_kyc' }));
  await getButton(page, 'Open KYC').click();
  await page.evaluate(() => localStorage.setItem('preview.camera', 'denied'));
  await getButton(page, 'Add your PAN card').click();
  await getButton(page, 'Camera').click();
  await saveLoadedScreenshot(page, /Camera access is off/, 'upload-camera-denied');
  await getButton(page, 'Close').click();
  await submitKyc(page, step => saveScreenshot(page, `kyc-${step}`));
  await saveScreenshot(page, 'kyc-in-review');
  await goBack(page);
  await saveLoadedScreenshot(page, 'KYC in review.', 'home-kyc-in-review');
  await getButton(page, 'Open KYC').click();

  const consolePage = await openConsole(page);
  const saveConsolePage = pageName =>
    consolePage.screenshot({ path: `screenshots/console/${pageName}.png` });
  await saveConsolePage('dashboard');
  await openRecord(consolePage, 'KYC reviews', name);
  await saveConsolePage('kyc-review');
  await runAction(consolePage, 'Reject', {
    Reason: 'The GST certificate is cut off. Upload the whole page.',
  });
  await page.bringToFront();
  await saveLoadedScreenshot(page, /cut off/, 'kyc-rejected');
  await consolePage.bringToFront();
  await consolePage.getByRole('link', { name: 'Agencies' }).click();
  await saveConsolePage('agencies');
  await openRecord(consolePage, 'Agencies', name);
  await consolePage.getByRole('link', { name: 'Post a correction' }).click();
  await saveConsolePage('correction');
  await getButton(consolePage, 'Sign out').click();
  await saveConsolePage('sign-in');
});

test('wallet', async ({ page }) => {
  const agency = await createAgency({ creditLimitPaise: 5_000_000 });
  await openApp(page, agency);
  await openTab(page, 'Wallet');
  await saveLoadedScreenshot(page, 'No transactions yet', 'wallet-empty');
  await getButton(page, 'Top up').click();
  await page.getByRole('radio', { name: '₹10,000' }).click();
  await saveScreenshot(page, 'top-up');
  await goBack(page);

  const checkout = await startTopUp(page, '1,48,250.50', 'Credit card');
  await checkout.screenshot({ path: 'screenshots/390x844/sandbox-checkout.png' });
  // Chromium slows a background tab to one frame a second.
  await page.bringToFront();
  await saveLoadedScreenshot(page, 'Open the payment page', 'top-up-pending');
  await getButton(checkout, 'Simulate a decline').click();
  await saveLoadedScreenshot(page, 'Payment failed', 'top-up-failed');
  await checkout.getByRole('link', { name: 'Try again' }).click();
  await getButton(checkout, /^Pay/).click();
  await saveLoadedScreenshot(page, 'Top-up successful', 'top-up-settled');
  await getButton(page, 'Done').click();

  await getButton(page, /^Paid by cash/).click();
  await saveLoadedScreenshot(page, 'IFSC', 'deposit-claim');
  await goBack(page);
  await claimDeposit(page, '25000', createUniqueName('HDFCN'));
  await saveScreenshot(page, 'deposit-claims');
  await goBack(page);
  await bookFlight(agency, [createLeg('DEL', 'BOM', 9)]);
  await saveLoadedScreenshot(page, /Delhi to Mumbai/, 'wallet');
  await getButton(page, 'Filter').click();
  await saveScreenshot(page, 'wallet-filter');
});

test('agency settings', async ({ page }) => {
  const agency = await createAgency({
    name: 'Shree Venkateshwara Tours and Travels Co',
    balancePaise: 5_000_000,
  });
  await bookFlight(agency, [createLeg('DEL', 'BOM', 9)], { markupPaise: 45_000 });
  const { mobile, email } = createRegistration();
  await sendApiRequest(agency, 'POST', '/agency/users', {
    name: 'Ravi Nair',
    role: 'staff',
    mobile,
    email,
  });
  await openApp(page, agency);
  await openTab(page, 'Agency');
  await saveLoadedScreenshot(page, 'Verified', 'agency');

  for (const [title, text, name] of [
    ['Earnings', 'By product', 'earnings'],
    ['Saved customers', 'Mr Rohan Iyer', 'saved-customers'],
    ['Export to Excel', 'This month', 'export'],
    ['Change password', 'Current password', 'change-password'],
    ['About Safardesk', 'Data credits', 'about'],
    ['Delete my data', 'Open trips', 'deletion'],
  ]) {
    await getButton(page, title).click();
    await saveLoadedScreenshot(page, text, name);
    await goBack(page);
  }

  await getButton(page, 'Logo and invoice header').click();
  await getField(page, 'Office address').fill('12 Fort Road, Mumbai 400001');
  await uploadImage(page, 'Add your logo');
  await saveLoadedScreenshot(page, 'Change your logo', 'branding');
  await goBack(page);
  await saveLoadedScreenshot(page, 'Keep editing', 'discard-changes');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Users').click();
  await saveLoadedScreenshot(page, 'Invited', 'team');
  await getButton(page, /^Ravi Nair/).click();
  await saveLoadedScreenshot(page, 'Remove user', 'team-user');
  await goBack(page);
  await getButton(page, 'Add a user').click();
  await getButton(page, 'Send invitation').click();
  await saveLoadedScreenshot(page, 'Enter their name.', 'team-invitation-errors');
  await goBack(page);
  await goBack(page);

  await getButton(page, 'Default markups').click();
  await saveLoadedScreenshot(page, 'No markup', 'markups');
  await getButton(page, /^Flights/).click();
  await getField(page, 'Percent of net').fill('5');
  await saveScreenshot(page, 'markup');
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await saveScreenshot(page, 'markup-fixed');
});

test('a deletion that waits', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 100_000 });
  await openApp(page, agency);
  await openSetting(page, 'Delete my data');
  await getButton(page, 'Delete agency').click();
  await getField(page, 'Your password').fill(agency.password);
  await saveScreenshot(page, 'deletion-password');
  await getButton(page, 'Delete').click();
  await saveLoadedScreenshot(page, 'Withdraw request', 'deletion-requested');
});
