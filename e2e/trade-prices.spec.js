// Customer view on the screens that sell.
import { uploadImage } from './support/agency';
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
import { openBusReview } from './support/buses';
import { openFlightReview } from './support/flights';
import { openHotelReview } from './support/hotels';
import { buildHotelPackage } from './support/packages';
import { searchActivities, searchCabs, searchInsurance, searchTransfers } from './support/products';
import { openVisaDocuments } from './support/visas';

const TRADE_WORDS = /\bnet\b|comm\.|commission|markup|you (pay|earn)|top up ₹|your credit/i;
const MARKUP_RULE = { type: 'percent', value: '5', appliesTo: 'per_booking' };

/** By product, the steps from Home to its review. */
const REVIEW_FLOWS = {
  flight: page => openFlightReview(page, createLeg('DEL', 'BOM', 23)),
  hotel: page => openHotelReview(page, 'Jaipur'),
  bus: page => openBusReview(page, 42),
  async visa(page) {
    await openVisaDocuments(page);
    await uploadImage(page, 'Add the passport');
    await uploadImage(page, 'Add a photo');
    await getButton(page, 'Continue').click();
  },
  async package(page) {
    await buildHotelPackage(page, 80);
    await getButton(page, 'Review').click();
  },
  async cab(page) {
    await searchCabs(page);
    await getButton(page, /Sedan/).click();
  },
  async transfer(page) {
    await searchTransfers(page);
    await getButton(page, /Sedan/).click();
  },
  async activity(page) {
    await searchActivities(page);
    await getButton(page, /heritage walk/).click();
    await getButton(page, 'Continue').click();
  },
  async insurance(page) {
    await searchInsurance(page);
    await getButton(page, /Silver/).click();
  },
};

for (const [product, openReview] of Object.entries(REVIEW_FLOWS)) {
  test(`customer view names no trade price from ${product} results to Review`, async ({ page }) => {
    const agency = await createAgency();
    await sendApiRequest(agency, 'PUT', `/markup-rules/${product}`, MARKUP_RULE);
    await openApp(page, agency);
    await getButton(page, 'Turn on customer view').click();

    await openReview(page);

    await expect(getGroup(page, 'Selling price')).toBeVisible();
    // Covered screens stay in the page, so this also checks every screen since the results.
    await expect(page.getByText(TRADE_WORDS)).toHaveCount(0);
  });
}
