import { expect, getButton, getField, getGroup, pickDate } from './app';

export async function chooseAirport(page, scope, label, code) {
  await getButton(scope, new RegExp(`^${label}, `)).click();
  await getField(page, 'City, airport or code').fill(code);
  await getButton(page, new RegExp(`^${code}, `)).click();
}

async function fillLeg(page, scope, { origin, destination, date }) {
  await chooseAirport(page, scope, 'From', origin);
  await chooseAirport(page, scope, 'To', destination);
  await getButton(scope, /^Departure, /).click();
  await pickDate(page, date);
}

/** Fills the search form from Home. `travellers` lists counters to increase, such as `Infants`. */
export async function fillFlightSearch(page, legs, { returnDate, travellers = [] } = {}) {
  await getButton(page, 'Flights').click();
  if (legs.length === 1) {
    await fillLeg(page, page, legs[0]);
  } else {
    await page.getByRole('radio', { name: 'Multi-city' }).click();
    for (const [index, leg] of legs.entries()) {
      if (index >= 2) {
        await getButton(page, 'Add a flight').click();
      }
      await fillLeg(page, getGroup(page, `Flight ${index + 1}`), leg);
    }
  }
  if (returnDate) {
    await getButton(page, /^Return, /).click();
    await pickDate(page, returnDate);
  }
  if (travellers.length > 0) {
    await getButton(page, /^Travellers and cabin/).click();
    for (const counter of travellers) {
      await getButton(page, `Increase ${counter}`).click();
    }
    await getButton(page, 'Done').click();
  }
}

/** Searches one leg, or an array of them, from Home. */
export async function searchFlights(page, legs, options) {
  await fillFlightSearch(page, [legs].flat(), options);
  await getButton(page, 'Search flights').click();
}

/** Closed flight cards whose text matches. */
export const getFlightCards = (page, text = /₹/) =>
  page
    .getByRole('button', { expanded: false })
    .filter({ hasText: /\d\d:\d\d/ })
    .filter({ hasText: text });

export async function waitForAllFlights(page) {
  await expect(getFlightCards(page).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Search progress' })).toBeHidden();
}

/** Opens the first flight and selects a fare. Swift sells Regular, with every add-on, on all flights. */
export async function selectFare(page, fareType = 'Regular', cardText = undefined) {
  await waitForAllFlights(page);
  // A seeded departure can be the cheapest flight, and has only its own fare.
  const cards = getFlightCards(page, cardText);
  const seededFareType = /^(Series|Pre-purchased|Group)$/;
  const candidates = seededFareType.test(fareType)
    ? cards
    : cards.filter({ hasNot: page.getByText(seededFareType) });
  await candidates.first().click();
  await page
    .getByRole('radiogroup', { name: 'Fares' })
    .getByRole('radio')
    .filter({ has: page.getByText(fareType, { exact: true }) })
    .first()
    .click();
}

/** From Home to Review, with a Regular fare. */
export async function openFlightReview(page, leg, options) {
  await searchFlights(page, leg, options);
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Adult 1')).toBeVisible();
}
