import { readFileSync } from 'node:fs';

import {
  createRegistration,
  openSetting,
  openTab,
  readSmsCode,
  setWebhookRule,
  signIn,
  startTopUp,
  uploadImage,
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
  sendApiRequest,
  test,
} from './support/app';
import { bookFlight, readPdfText } from './support/bookings';
import { searchFlights, selectFare, waitForAllFlights } from './support/flights';
import { searchHotels, waitForAllOffers } from './support/hotels';
import { addHotel, createStayScope, startPackage } from './support/packages';
import { ADULT, fillTraveller, swipeToPay } from './support/review';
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

test('a repeat customer’s ticket takes at most 8 taps and no typing', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  await bookFlight(agency, [createLeg('BLR', 'HYD', 24)]);
  await openApp(page, agency);
  await searchFlights(page, createLeg('BLR', 'COK', 25));
  await waitForAllFlights(page);
  await page.reload();
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await getButton(page, 'Flights').click();
  await getButton(page, /^Bengaluru to Kochi/).click();
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use Rohan Iyer').click();
  await getButton(page, 'Book').click();
  await swipeToPay(page);

  await expect(page.getByRole('heading', { name: 'Confirmed', exact: true })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(8);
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

async function openAppWithMarkup(page, product) {
  const agency = await createAgency({ balancePaise: 7_777_700 });
  const rule = { type: 'fixed', value: '26300', appliesTo: 'per_booking' };
  await sendApiRequest(agency, 'PUT', `/markup-rules/${product}`, rule);
  await openApp(page, agency);
}

async function chooseProposalOptions(page, optionCount) {
  await getButton(page, 'Share quote').click();
  for (let index = 0; index < optionCount; index += 1) {
    await page.getByRole('dialog').getByRole('checkbox').nth(index).click();
  }
}

async function readSharedPdf(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();
  return readPdfText(await download);
}

const listAmounts = text => text.match(/₹[\d,]+/g);

test('flights are shared as text with selling prices only', async ({ page }) => {
  const leg = createLeg('DEL', 'BLR', 57);
  await setFare({ scope: createFlightScope(leg), netPaise: 411_100, commissionPaise: 13_700 });
  await openAppWithMarkup(page, 'flight');
  await searchFlights(page, leg);
  await waitForAllFlights(page);

  await chooseProposalOptions(page, 2);
  await getButton(page, 'Share text').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  const text = await page.evaluate(() => localStorage.getItem('preview.sharedText'));
  expect(listAmounts(text)).toEqual(['₹4,374', '₹4,374']);
});

test('hotels are shared as a branded PDF with selling prices only', async ({ page }) => {
  const scope = { criteria: { checkIn: getFutureDate(111), checkOut: getFutureDate(114) } };
  await setFare({ scope, netPaise: 411_100, commissionPaise: 13_700 });
  await openAppWithMarkup(page, 'hotel');
  await searchHotels(page, 'Goa', { dayCount: 111 });
  await waitForAllOffers(page);

  await chooseProposalOptions(page, 3);
  const text = await readSharedPdf(page);

  expect(text).toContain('Mehta Travels');
  expect(listAmounts(text)).toEqual(['₹4,374', '₹4,374', '₹4,374']);
});

test('a package is shared day by day with one price', async ({ page }) => {
  await setFare({ scope: createStayScope(120), netPaise: 411_100, penaltyPaise: 0 });
  await openAppWithMarkup(page, 'package');
  await startPackage(page, ['Kochi'], 120);
  await addHotel(page, 'Kochi');

  await getButton(page, 'Share quote').click();
  const text = await readSharedPdf(page);

  expect(text).toContain('Check in at');
  expect(listAmounts(text)).toEqual(['₹4,374']);
});

test('customer view shows no net, commission, markup or balance from search to ledger', async ({
  page,
}) => {
  // The net, commission and markup, the balance before and after, and the refund.
  const tradePattern =
    /₹(4,111|137|263|77,777|73,666|73,803|3,111)|\b(net|comm\.|commission|markup|earn)/i;
  async function expectNoTradePrice(visibleText) {
    await expect(getText(page, visibleText).first()).toBeVisible();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(tradePattern);
  }
  const leg = createLeg('DEL', 'BLR', 58);
  const fare = { netPaise: 411_100, commissionPaise: 13_700, penaltyPaise: 100_000 };
  await setFare({ scope: createFlightScope(leg), ...fare });
  await openAppWithMarkup(page, 'flight');

  await getButton(page, 'Turn on customer view').click();
  await expectNoTradePrice('Credit limit');
  await searchFlights(page, leg);
  await selectFare(page);
  await expectNoTradePrice('₹4,374');
  await getButton(page, /^Sort/).click();
  await expectNoTradePrice('Earliest arrival');
  await getButton(page, 'Close').click();
  await getButton(page, 'Continue').click();
  await fillTraveller(page, 'Adult 1', ADULT);
  await expectNoTradePrice('Selling price');
  await getButton(page, 'Book').click();
  await expectNoTradePrice('Balance after paying');
  await swipeToPay(page);
  await expectNoTradePrice('Print ticket');
  await getButton(page, 'Print ticket').click();
  await expectNoTradePrice('Which price should it show?');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel').click();
  await expectNoTradePrice('Refund to your balance');
  await getButton(page, 'Close').click();
  await getButton(page, 'Invoice').click();
  await getButton(page, 'New invoice').click();
  await expectNoTradePrice('Statement without prices');

  await page.reload();
  await openTab(page, 'Bookings');
  await expectNoTradePrice('Any status');
  await openTab(page, 'Wallet');
  await expectNoTradePrice('Opening deposit');
  await openTab(page, 'Agency');
  await expectNoTradePrice('Change password');
});
