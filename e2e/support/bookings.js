import { execFileSync } from 'node:child_process';

import { expect, getButton, getField, sendApiRequest } from './app';

const TRAVELLERS = [
  ['Mr', 'Rohan', 'Iyer'],
  ['Ms', 'Meera', 'Nair'],
  ['Mr', 'Venkata Satya Surya Narayana Murthy Raju', 'Chandrasekharan'],
  ['Mrs', 'Lakshmi', 'Iyer'],
  ['Mr', 'Imran', 'Shaikh'],
  ['Ms', 'Simran', 'Kaur'],
  ['Mr', 'Joseph', 'Fernandes'],
  ['Ms', 'Ananya', 'Banerjee'],
  ['Mr', 'Tenzin', 'Dorjee'],
].map(([title, firstName, lastName]) => ({
  title,
  firstName,
  lastName,
  gender: title === 'Mr' ? 'male' : 'female',
}));

export const LONG_NAMED_TRAVELLER = TRAVELLERS[2];

async function listOffers(agency, criteria) {
  const { sourceIds } = await sendApiRequest(agency, 'POST', '/searches', {
    product: 'flight',
    criteria,
  });
  let result;
  do {
    result = await sendApiRequest(agency, 'GET', `/searches/${sourceIds[0]}/offers`);
  } while (!result.isComplete);
  return result.offers;
}

/** Holds a non-stop Regular fare for each of `legs` through the API, and returns its group. */
export async function holdFlight(
  agency,
  legs,
  {
    travellerCount = 1,
    travellers = TRAVELLERS.slice(0, travellerCount),
    markupPaise = 0,
    hasSeat = false,
    gst,
  } = {},
) {
  const offers = await listOffers(agency, {
    legs,
    adultCount: travellers.length,
    fareTypes: ['regular'],
  });
  const findOffer = (_, legIndex) =>
    offers.find(
      ({ details: { journeys } }) =>
        journeys[0].legIndex === legIndex && journeys[0].segments.length === 1,
    );
  const quote = await sendApiRequest(agency, 'POST', '/quotes', {
    offerIds: legs.map(findOffer).map(offer => offer.id),
  });
  const seat = quote.addOns.find(addOn => addOn.kind === 'seat');
  const item = {
    quoteId: quote.id,
    expectedNetPaise: quote.netPaise,
    travellers,
    addOns: hasSeat ? [{ travellerIndex: 0, code: seat.code }] : [],
    markupPaise,
  };
  return sendApiRequest(agency, 'POST', '/booking-groups', {
    items: [item],
    contact: { mobile: '9876543210', email: agency.email },
    gst,
    isDuplicateAccepted: true,
  });
}

/** Holds and pays through the API, and returns the confirmed booking. */
export async function bookFlight(agency, legs, options) {
  const group = await holdFlight(agency, legs, options);
  await sendApiRequest(agency, 'POST', `/booking-groups/${group.id}/pay`, {
    expectedPayablePaise: group.payablePaise,
  });
  const readBooking = () => sendApiRequest(agency, 'GET', `/bookings/${group.bookings[0].id}`);
  await expect.poll(async () => (await readBooking()).status).toBe('confirmed');
  return readBooking();
}

/** Opens Booking Detail from Home, by its PNR. */
export async function openBooking(page, booking) {
  await getButton(page, 'Search bookings').click();
  await getField(page, 'PNR, reference, traveller or phone').fill(booking.pnr);
  await getButton(page, new RegExp(booking.title)).click();
  await expect(getButton(page, 'Copy PNR')).toBeVisible();
}

export const getSheet = page => page.getByRole('dialog');

/** Presses Open PDF, closes any sheet and returns the download, which a phone would open instead. */
export async function downloadPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Open PDF').click(),
  ]);
  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toBeHidden();
  return download;
}

/** Saves the PDF of the open sheet or screen as `screenshots/documents/<name>.pdf`. */
export async function savePdf(page, name) {
  const download = await downloadPdf(page);
  await download.saveAs(`screenshots/documents/${name}.pdf`);
}

export async function readPdfText(download) {
  return execFileSync('pdftotext', ['-layout', await download.path(), '-'], { encoding: 'utf8' });
}

/** The pixel size of each image in the PDF, such as `192x192`. Transparency masks are left out. */
export async function listPdfImageSizes(download) {
  const table = execFileSync('pdfimages', ['-list', await download.path()], { encoding: 'utf8' });
  return [...table.matchAll(/ image +(\d+) +(\d+) /g)].map(
    ([, width, height]) => `${width}x${height}`,
  );
}
