import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getGroup,
  getText,
  openApp,
  openFundedApp,
  test,
} from '../support/app';
import { openFlightReview, searchFlights, selectFare } from '../support/flights';
import { ADULT, fillTraveller } from '../support/review';
import { changePrice, createFlightScope, refuseCalls } from '../support/sandbox';
import saveScreenshot from '../support/screenshot';

test('a family that flies abroad', async ({ page }) => {
  await openApp(page, await createAgency({ role: 'staff', creditLimitPaise: 1_000_000 }));
  await openFlightReview(page, createLeg('BOM', 'DXB', 15), {
    travellers: ['Children', 'Infants'],
  });
  await getButton(page, 'Book').click();
  await expect(getGroup(page, 'Adult 1').getByRole('alert').first()).toBeVisible();
  await saveScreenshot(page, 'review-errors');

  await getButton(page, 'Meal, Add').click();
  await page.getByRole('dialog').getByRole('radio', { name: /₹/ }).first().click();
  await saveScreenshot(page, 'review-meals');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: /^Claim GST/ }).click();
  await getText(page, /^Top up ₹/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'review-shortfall');
});

test('a fare change, with and without customer view', async ({ page }) => {
  const { email } = await openFundedApp(page);
  await changePrice({ scope: { email }, deltaPaise: 45_000 });
  await openFlightReview(page, createLeg('DEL', 'PNQ', 16));
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();
  await expect(getText(page, 'The price has gone up')).toBeVisible();
  await saveScreenshot(page, 'review-fare-change');

  await getButton(page, 'Close').click();
  await getButton(page, 'Turn on customer view').click();
  await saveScreenshot(page, 'review-customer-view');
});

test('a fare that sells out before the hold', async ({ page }) => {
  const { email } = await openFundedApp(page);
  await refuseCalls({ scope: { email }, operation: 'create_order' });
  await openFlightReview(page, createLeg('DEL', 'PNQ', 17));
  await fillTraveller(page, 'Adult 1', ADULT);
  await getButton(page, 'Book').click();
  await expect(getText(page, 'No longer available')).toBeVisible();
  await saveScreenshot(page, 'review-sold-out');
});

test('a fare that sells out before its quote', async ({ page }) => {
  const leg = createLeg('IXC', 'PNQ', 18);
  await refuseCalls({ scope: createFlightScope(leg), operation: 'create_quote' });
  await openFundedApp(page);
  await searchFlights(page, leg);
  await selectFare(page);
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'No longer available')).toBeVisible();
  await saveScreenshot(page, 'review-unavailable');
});
