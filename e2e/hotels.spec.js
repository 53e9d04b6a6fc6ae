import {
  createAgency,
  expect,
  getButton,
  getField,
  getGroup,
  getText,
  openApp,
  test,
} from './support/app';
import { downloadPdf, readPdfText } from './support/bookings';
import {
  getHotelCards,
  openHotelReview,
  searchHotels,
  selectRefundableRate,
  waitForAllOffers,
} from './support/hotels';
import { bookAndPay, fillTwoAdults } from './support/review';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAgency({ balancePaise: 100_000_000 }));
});

test('a hotel is booked, and its voucher has the guests and their requests', async ({ page }) => {
  await openHotelReview(page, 'Goa');
  await fillTwoAdults(page);
  await getField(page, /^For /).fill('Twin beds <please>');
  await bookAndPay(page);

  await getButton(page, 'Print voucher').click();
  const text = await readPdfText(await downloadPdf(page));

  expect(text).toContain('Ms Meera Nair');
  expect(text).toContain('Twin beds <please>');
});

test('a room abroad shows its fee at the hotel, and deadlines in both zones', async ({ page }) => {
  await searchHotels(page, 'Dubai');

  await selectRefundableRate(page);

  await expect(getText(page, 'Tourism fee AED 45')).toBeVisible();
  await expect(getText(page, /14:00 hotel time \(.*15:30 IST\)/).first()).toBeVisible();
});

test('a pin selects its hotel and brings its card into view', async ({ page }) => {
  await searchHotels(page, 'Jaipur');
  await waitForAllOffers(page);
  const pinLabel = await getButton(page, /on the map, ₹[\d,]+$/)
    .nth(3)
    .getAttribute('aria-label');

  await getButton(page, pinLabel).dispatchEvent('click');

  await expect(getButton(page, `${pinLabel}, selected`)).toBeVisible();
  await expect(
    getHotelCards(page).filter({ hasText: pinLabel.split(' on the map')[0] }),
  ).toBeInViewport();
});

test('the visible map area can be searched', async ({ page }) => {
  await searchHotels(page, 'Goa');
  await waitForAllOffers(page);

  await page.mouse.move(10, 100);
  await page.mouse.down();
  await page.mouse.move(90, 130, { steps: 4 });
  await page.mouse.up();
  await getButton(page, 'Search this area').click();

  await expect(page.getByRole('heading', { name: 'Map area' })).toBeVisible();
  await expect(getHotelCards(page).first()).toBeVisible();
});

test('the type filter keeps only that type', async ({ page }) => {
  await searchHotels(page, 'Goa');
  await getButton(page, 'Filters').click();
  await page.getByRole('tab', { name: 'Type' }).click();
  await page.getByRole('checkbox', { name: 'Homestay' }).click();
  await getButton(page, 'Apply').click();
  await waitForAllOffers(page);

  await expect(getHotelCards(page).first()).toContainText('Homestay ·');
  await expect(getHotelCards(page).filter({ hasNotText: 'Homestay ·' })).toHaveCount(0);
});

test('the list stays usable when the map fails', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('preview.map', 'failed'));
  await searchHotels(page, 'Kochi');
  await expect(getText(page, 'The map didn’t load.')).toBeVisible();

  await selectRefundableRate(page);
  await getButton(page, 'Continue').click();

  await expect(getGroup(page, 'Adult 2')).toContainText('Room 1');
});
