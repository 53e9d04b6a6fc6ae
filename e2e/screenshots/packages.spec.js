import {
  createAgency,
  expect,
  getButton,
  getGroup,
  getText,
  openApp,
  sendApiRequest,
  test,
} from '../support/app';
import { savePdf } from '../support/bookings';
import {
  addHotel,
  addTravelItems,
  buildHotelPackage,
  createStayScope,
  startPackage,
} from '../support/packages';
import { bookAndPay, fillTwoAdults, swipeToPay } from '../support/review';
import { saveSharedQuote } from '../support/proposals';
import { refuseCalls } from '../support/sandbox';
import saveScreenshot from '../support/screenshot';

test('packages', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 100_000_000 });
  const rule = { type: 'percent', value: '5', appliesTo: 'per_booking' };
  await sendApiRequest(agency, 'PUT', '/markup-rules/package', rule);
  await openApp(page, agency);
  await getButton(page, 'Packages').click();
  await saveScreenshot(page, 'package-empty');
  await getButton(page, 'Back').click();
  await startPackage(page, ['Kochi', 'Munnar'], 34);
  await addHotel(page, 'Kochi');
  await addTravelItems(page);
  await saveScreenshot(page, 'package-builder');
  await addHotel(page, 'Munnar');

  await getButton(page, 'Share quote').click();
  await saveScreenshot(page, 'package-quote');
  await saveSharedQuote(page, 'quote-package');
  await getButton(page, /^Delhi to Kochi/).click();
  await saveScreenshot(page, 'package-item');
  await getButton(page, 'Close').click();
  await getButton(getGroup(page, 'Kochi'), 'Add transfer').click();
  await saveScreenshot(page, 'package-transfer');
  await getButton(page, 'Close').click();
  await getButton(page, /^Edit Kochi/).click();
  await getButton(page, 'Increase Nights').click();
  await saveScreenshot(page, 'package-stay');
  await getButton(page, 'Done').click();
  await saveScreenshot(page, 'package-repricing');

  await getButton(page, 'Review').click();
  await expect(getGroup(page, 'Changed since you chose')).toBeVisible();
  await saveScreenshot(page, 'package-review');
  await getButton(page, /^Airport to hotel/).click();
  await saveScreenshot(page, 'package-review-item');
  await getButton(page, 'Close').click();
  await fillTwoAdults(page);
  await bookAndPay(page);
  await saveScreenshot(page, 'package-detail');
  await getButton(page, 'Print itinerary').click();
  await page.getByRole('radio', { name: /Package price/ }).click();
  await saveScreenshot(page, 'package-itinerary');
  await savePdf(page, 'package-itinerary');
  await getButton(page, 'Cancel').click();
  await expect(getText(page, 'Refund for each part')).toBeVisible();
  await saveScreenshot(page, 'package-cancellation');
});

test('a package with a failed hotel', async ({ page }) => {
  const agency = await createAgency({ balancePaise: 100_000_000 });
  await refuseCalls({
    scope: { email: agency.email, ...createStayScope(42) },
    operation: 'confirm_order',
  });
  await openApp(page, agency);
  await buildHotelPackage(page, 40);
  await getButton(page, 'Review').click();
  await fillTwoAdults(page);
  await getButton(page, 'Book').click();
  await swipeToPay(page);
  await expect(getText(page, /full amount is back/)).toBeVisible();
  await saveScreenshot(page, 'package-failed');
});
