import { expect, getButton, getField, getGroup } from './app';

const FIELD_LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  dob: 'Date of birth',
  passportNo: 'Passport number',
  passportExpiry: 'Passport expiry',
};

export const ADULT = { title: 'Mr', firstName: 'Rohan', lastName: 'Iyer' };

/** Fills the traveller card named `slotName`, such as `Adult 1`. */
export async function fillTraveller(page, slotName, { title, ...fields }) {
  const card = getGroup(page, slotName);
  await card.getByRole('radio', { name: title, exact: true }).click();
  for (const [name, value] of Object.entries(fields)) {
    await getField(card, FIELD_LABELS[name]).fill(value);
  }
}

export async function swipeToPay(page) {
  const slider = getButton(page, /^Swipe to pay/);
  await expect(slider).toBeVisible();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 5, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

/** From a filled Review to the confirmed booking, paid from the balance. */
export async function bookAndPay(page) {
  await getButton(page, 'Book').click();
  await swipeToPay(page);
  await expect(page.getByRole('heading', { name: 'Confirmed', exact: true })).toBeVisible();
}

const SECOND_ADULT = { title: 'Ms', firstName: 'Meera', lastName: 'Nair' };

export async function fillTwoAdults(page) {
  await fillTraveller(page, 'Adult 1', ADULT);
  await fillTraveller(page, 'Adult 2', SECOND_ADULT);
}
