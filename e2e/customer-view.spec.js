import { openAppWithMarkup, openTab } from './support/agency';
import { createLeg, expect, getButton, getText, test } from './support/app';
import { searchFlights, selectFare } from './support/flights';
import { ADULT, fillTraveller, swipeToPay } from './support/review';
import { createFlightScope, setFare } from './support/sandbox';

test('customer view shows no net, commission, markup or balance from search to ledger', async ({
  page,
}) => {
  // The net, commission and markup, the balance before and after, the penalty and the refund.
  const tradePattern =
    /₹(4,111|137|263|77,777|73,666|73,803|1,000|3,111)|\b(net|comm\.|commission|markup|earn)/i;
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
  await expectNoTradePrice('Show amount and pay');
  await getButton(page, 'Show amount and pay').click();
  await swipeToPay(page);
  await expect(getButton(page, 'Print ticket')).toBeVisible();
  await getButton(page, 'Turn on customer view').click();
  await expectNoTradePrice('Print ticket');
  await getButton(page, 'Print ticket').click();
  await expectNoTradePrice('Which price should it show?');
  await getButton(page, 'Close').click();
  await getButton(page, 'Fare rules').click();
  await expectNoTradePrice('With a charge');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel').click();
  await expectNoTradePrice('once you see the amounts');
  await getButton(page, 'Close').click();
  await getButton(page, 'Invoice').click();
  await getButton(page, 'New invoice').click();
  await expectNoTradePrice('Statement without prices');

  await page.reload();
  await openTab(page, 'Bookings');
  await expectNoTradePrice('Any status');
  await openTab(page, 'Wallet');
  await expectNoTradePrice('Show transactions');
  await openTab(page, 'Agency');
  await expectNoTradePrice('Change password');
});
