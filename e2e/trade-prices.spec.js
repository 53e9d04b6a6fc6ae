// Customer view on the screens that sell.
import {
  createAgency,
  createLeg,
  expect,
  getButton,
  getGroup,
  openApp,
  sendApiRequest,
  test,
} from './support/app';
import { chooseStops, getBusCards, getFreeSeats, searchBuses } from './support/buses';
import { searchFlights, selectFare } from './support/flights';
import { searchHotels, selectRefundableRate } from './support/hotels';
import { searchActivities, searchCabs, searchInsurance, searchTransfers } from './support/products';

const TRADE_WORDS = /\bnet\b|comm\.|commission|markup|you (pay|earn)|top up ₹|your credit/i;
const MARKUP_RULE = { type: 'percent', value: '5', appliesTo: 'per_booking' };

const pressContinue = page => getButton(page, 'Continue').click();

/** By product: the steps from Home to its results, and from there to Review. */
const FLOWS = {
  flight: [
    page => searchFlights(page, createLeg('DEL', 'BOM', 23)),
    page => selectFare(page).then(() => pressContinue(page)),
  ],
  hotel: [
    page => searchHotels(page, 'Jaipur'),
    page => selectRefundableRate(page).then(() => pressContinue(page)),
  ],
  bus: [
    page => searchBuses(page, 42),
    async page => {
      await getBusCards(page).first().click();
      await getFreeSeats(page).first().click();
      await chooseStops(page);
    },
  ],
  cab: [searchCabs, page => getButton(page, /Sedan/).click()],
  transfer: [searchTransfers, page => getButton(page, /Sedan/).click()],
  activity: [
    searchActivities,
    page =>
      getButton(page, /heritage walk/)
        .click()
        .then(() => pressContinue(page)),
  ],
  insurance: [searchInsurance, page => getButton(page, /Silver/).click()],
};

for (const [product, [search, openReview]] of Object.entries(FLOWS)) {
  test(`customer view names no trade price from ${product} results to Review`, async ({ page }) => {
    const agency = await createAgency();
    await sendApiRequest(agency, 'PUT', `/markup-rules/${product}`, MARKUP_RULE);
    await openApp(page, agency);
    await getButton(page, 'Turn on customer view').click();
    await search(page);

    await openReview(page);

    await expect(getGroup(page, 'Selling price')).toBeVisible();
    // Covered screens stay in the page, so this also checks every screen since the results.
    await expect(page.getByText(TRADE_WORDS)).toHaveCount(0);
  });
}
