import {
  createAgency,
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
import { downloadPdf, readPdfText } from './support/bookings';
import {
  addHotel,
  addTravelItems,
  buildHotelPackage,
  createStayScope,
  pickRoom,
  startPackage,
} from './support/packages';
import { bookAndPay, fillTraveller, fillTwoAdults, swipeToPay } from './support/review';
import { listOrders, refuseCalls, setFare } from './support/sandbox';

const BALANCE_PAISE = 100_000_000;

async function openAppWithPackageMarkup(page) {
  const agency = await createAgency({ balancePaise: BALANCE_PAISE });
  const rule = { type: 'percent', value: '10', appliesTo: 'per_booking' };
  await sendApiRequest(agency, 'PUT', '/markup-rules/package', rule);
  await openApp(page, agency);
  return agency;
}

/** Two hotels with a net of ₹8,000 and ₹6,000, sold for ₹15,400. */
async function bookHotelPackage(page, dayCount) {
  await setFare({ scope: createStayScope(dayCount), netPaise: 800_000, penaltyPaise: 0 });
  await setFare({ scope: createStayScope(dayCount + 2), netPaise: 600_000, penaltyPaise: 0 });
  await buildHotelPackage(page, dayCount);
  await getButton(page, 'Review').click();
  await fillTwoAdults(page);
  await bookAndPay(page);
}

test('a family’s package of every product books with one payment and has one itinerary', async ({
  page,
}) => {
  const agency = await openAppWithPackageMarkup(page);
  await startPackage(page, ['Kochi', 'Munnar'], 50);
  await getButton(page, /^Rooms and guests/).click();
  await getButton(page, 'Increase Children').click();
  await getButton(page, 'Done').click();
  await addHotel(page, 'Kochi');
  await addHotel(page, 'Munnar');
  await addTravelItems(page);

  await getButton(page, 'Review').click();
  await fillTwoAdults(page);
  const dob = getFutureDate(-365 * 8 - 100);
  await fillTraveller(page, 'Child 1', { title: 'Miss', firstName: 'Tara', lastName: 'Iyer', dob });
  await bookAndPay(page);
  await getButton(page, 'Print itinerary').click();
  const text = await readPdfText(await downloadPdf(page));

  const orders = await listOrders({ email: agency.email });
  expect(orders.map(order => order.state)).toEqual(Array(6).fill('confirmed'));
  orders.forEach(order => expect(text).toContain(order.pnr));
  expect(text).toContain('Miss Tara Iyer');
  expect(text).not.toContain('₹');
});

test('a staff user builds and books a package', async ({ page }) => {
  await openApp(page, await createAgency({ role: 'staff', balancePaise: 100_000_000 }));
  await buildHotelPackage(page, 70);
  await getButton(page, 'Review').click();
  await fillTwoAdults(page);

  await bookAndPay(page);

  await expect(getText(page, 'Tickets and vouchers')).toBeVisible();
});

test('a package is cancelled as a whole', async ({ page }) => {
  const agency = await openAppWithPackageMarkup(page);
  await bookHotelPackage(page, 60);

  await getButton(page, 'Cancel').click();
  await expect(getGroup(page, 'Refund to your balance')).toContainText('₹14,000');
  await getButton(page, 'Cancel package').click();

  await expect(page.getByRole('heading', { name: 'Refunded' })).toBeVisible();
  expect((await sendApiRequest(agency, 'GET', '/wallet')).balancePaise).toBe(BALANCE_PAISE);
});

test('a package’s one invoice shows only its total', async ({ page }) => {
  await openAppWithPackageMarkup(page);
  await bookHotelPackage(page, 70);

  await getButton(page, 'Invoice').click();
  await getButton(page, 'New invoice').click();
  await getButton(page, 'Issue invoice').click();
  const text = await readPdfText(await downloadPdf(page));

  expect(text).toContain('Kerala in 4 nights');
  expect([...new Set(text.match(/₹[\d,]+/g))]).toEqual(['₹15,400']);
});

test('the draft survives a restart, and Review reprices a longer stay', async ({ page }) => {
  await openAppWithPackageMarkup(page);
  await startPackage(page, ['Kochi'], 80);
  await addHotel(page, 'Kochi');
  await getButton(page, /^Edit Kochi/).click();
  await getButton(page, 'Increase Nights').click();

  await page.reload();
  await getButton(page, 'Packages').click();
  await expect(getText(page, 'Needs repricing')).toBeVisible();
  await getButton(page, 'Review').click();

  await expect(getGroup(page, 'Changed since you chose')).toContainText('+ ₹');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Needs repricing')).toBeHidden();
});

test('a failed hotel is replaced, and the package books with the same travellers', async ({
  page,
}) => {
  const agency = await openAppWithPackageMarkup(page);
  const scope = { email: agency.email, ...createStayScope(92) };
  await refuseCalls({ scope, operation: 'confirm_order', count: 1 });
  await buildHotelPackage(page, 90);
  await getButton(page, 'Review').click();
  await fillTwoAdults(page);
  await getButton(page, 'Book').click();
  await swipeToPay(page);
  await expect(getText(page, /full amount is back/)).toBeVisible();

  await getButton(page, 'Replace this hotel').click();
  await pickRoom(page, 1);
  await getButton(page, 'Review').click();

  await expect(getField(getGroup(page, 'Adult 2'), 'First name')).toHaveValue('Meera');
  await bookAndPay(page);
});

test('a booking of a package leads to the package', async ({ page }) => {
  await openAppWithPackageMarkup(page);
  await bookHotelPackage(page, 100);
  await getButton(page, 'Back').click();

  await getButton(page, /Munnar.*Package/).click();
  await getButton(page, /Part of a package/).click();

  await expect(getGroup(page, 'Customer pays')).toContainText('₹15,400');
});

test('customer view shows a package’s total, and no item’s net', async ({ page }) => {
  await openAppWithPackageMarkup(page);
  await bookHotelPackage(page, 130);

  await getButton(page, 'Turn on customer view').click();
  const screenText = await page.locator('body').ariaSnapshot();
  await getButton(page, /Munnar.*Confirmed/).click();
  await expect(getButton(page, 'Print voucher')).toBeVisible();

  expect(screenText.match(/₹[\d,]+/g)).toEqual(['₹15,400']);
  expect(await page.locator('body').ariaSnapshot()).not.toContain('₹');
});

test('customer view cancels no package before its refund is shown', async ({ page }) => {
  await openAppWithPackageMarkup(page);
  await bookHotelPackage(page, 140);
  await getButton(page, 'Turn on customer view').click();

  await getButton(page, 'Cancel').click();

  await expect(getText(page, /once you see the amounts/)).toBeVisible();
  await expect(getButton(page, 'Cancel package')).toBeDisabled();
});
