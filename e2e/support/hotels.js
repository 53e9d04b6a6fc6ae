import { expect, getButton, getField, getFutureDate, getGroup, pickDate } from './app';

export async function chooseDestination(page, name) {
  await getField(page, /^City/).fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
}

/** Searches three nights from Home, for the default two adults in one room. */
export async function searchHotels(page, destinationName, { dayCount = 20 } = {}) {
  await getButton(page, 'Hotels').click();
  await getButton(page, /^Where, /).click();
  await chooseDestination(page, destinationName);
  await getButton(page, /^Check-in, /).click();
  await pickDate(page, getFutureDate(dayCount));
  await pickDate(page, getFutureDate(dayCount + 3));
  await getButton(page, 'Search hotels').click();
}

export const getHotelCards = page =>
  page.getByRole('button').filter({ hasText: /(Free cancellation|refundable).*₹/ });

export async function waitForAllOffers(page) {
  await expect(page.getByText(/taxes included/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Search progress' })).toBeHidden();
}

/** From the results, opens a hotel and selects its first rate that is free to cancel. */
export async function selectRefundableRate(page, hotelIndex = 0) {
  await waitForAllOffers(page);
  await getHotelCards(page).nth(hotelIndex).click();
  await page
    .getByRole('radio', { name: /Free cancellation/ })
    .first()
    .click();
  await waitForAllOffers(page);
}

/** From Home to Review. */
export async function openHotelReview(page, destinationName, options) {
  await searchHotels(page, destinationName, options);
  await selectRefundableRate(page);
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Adult 1')).toBeVisible();
}
