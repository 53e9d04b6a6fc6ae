// From Home to the results of cabs, transfers, activities and insurance.
import { getButton, getField, getFutureDate, pickDate } from './app';
import { chooseDestination } from './hotels';

async function choosePlace(page, label, name) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await chooseDestination(page, name);
}

async function chooseDate(page, label, dayCount) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await pickDate(page, getFutureDate(dayCount));
}

export async function searchCabs(page, tripType = 'One-way') {
  await getButton(page, 'Cabs').click();
  await page.getByRole('radio', { name: tripType }).click();
  await choosePlace(page, 'From', 'Delhi');
  if (tripType !== 'Hourly') {
    await choosePlace(page, 'To', 'Agra');
  }
  await chooseDate(page, 'Date', 12);
  await getButton(page, 'Search cabs').click();
}

export async function searchTransfers(page) {
  await getButton(page, 'Transfers').click();
  await choosePlace(page, 'Drop at', 'Candolim');
  await chooseDate(page, 'Date', 12);
  await getButton(page, 'Search transfers').click();
}

export async function searchActivities(page) {
  await getButton(page, 'Activities').click();
  await choosePlace(page, 'City', 'Jaipur');
  await chooseDate(page, 'Date', 12);
  await getButton(page, 'Search activities').click();
}

/** Insures one traveller aged 30, and returns a date of birth that matches. */
export async function searchInsurance(page) {
  await getButton(page, 'Insurance').click();
  await chooseDate(page, 'Cover starts', 12);
  await getField(page, 'Age of traveller 1').fill('30');
  await getButton(page, 'See plans').click();
  return getFutureDate(-365 * 30 - 100)
    .split('-')
    .reverse()
    .join('/');
}
