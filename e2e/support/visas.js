import { uploadImage } from './agency';
import { expect, getButton, getField, getFutureDate, getGroup, pickDate } from './app';
import { ADULT, fillTraveller, swipeToPay } from './review';

const APPLICANT = {
  ...ADULT,
  dob: '12/04/1990',
  passportNo: 'Z1234567',
  passportExpiry: '01/01/2045',
};

// Each function calls `onStep` with the name of every filled screen that it passes.

/** From Home to the visas of the UAE. */
export async function searchVisas(page, onStep = () => {}) {
  await getButton(page, 'Visas').click();
  await getButton(page, /^Country, /).click();
  await onStep('countries');
  await getField(page, 'Country').fill('dubai');
  await getButton(page, /^United Arab Emirates/).click();
  await onStep('search');
  await getButton(page, 'Find visas').click();
}

/** From Home to the documents of a single-entry UAE tourist visa. */
export async function openVisaDocuments(page, onStep = () => {}) {
  await searchVisas(page, onStep);
  const visaCard = getButton(page, /^Tourist visa.*single entry/);
  await expect(visaCard).toBeVisible();
  await onStep('results');
  await visaCard.click();
  await fillTraveller(page, 'Adult 1', APPLICANT);
  await onStep('travellers');
  await getButton(page, 'Continue').click();
  await expect(getGroup(page, 'Rohan Iyer')).toBeVisible();
}

/** From the documents to the submitted express application. */
export async function submitVisa(page, onStep = () => {}) {
  await uploadImage(page, 'Add the passport');
  await onStep('documents');
  await uploadImage(page, 'Add a photo');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Express/ }).click();
  await onStep('delivery');
  await getButton(page, 'Book').click();
  await swipeToPay(page);
  await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
}

/** On the console's page of an application in review. */
export async function issueVisa(consolePage, buffer) {
  await consolePage.getByRole('link', { name: 'Issue the visa' }).click();
  await consolePage
    .getByLabel('Visa files')
    .setInputFiles({ name: 'visa.pdf', mimeType: 'application/pdf', buffer });
  await consolePage.getByLabel('Reason').fill('Granted');
  await getButton(consolePage, 'Issue the visa').click();
  await expect(consolePage.getByText('Done: Issue the visa.')).toBeVisible();
}

export const VISA_PDF = Buffer.from('%PDF-1.4\ntrailer<<>>\n%%EOF\n');

/** From the list of requests, asks for 2,500 in Thailand's currency, or for a 10 GB SIM. */
export async function requestDelivery(page, kind, onStep = () => {}) {
  await getButton(page, 'New request').click();
  await getButton(page, /^Country, /).click();
  await getField(page, 'Search').fill('thai');
  await getButton(page, 'Thailand').click();
  if (kind === 'sim') {
    await page.getByRole('radio', { name: 'SIM card' }).click();
    await page.getByRole('radio', { name: /^10 GB/ }).click();
  } else {
    await getField(page, 'Amount in THB').fill('2,500');
  }
  await getButton(page, /^Travel date, /).click();
  await pickDate(page, getFutureDate(10));
  await getField(page, 'Name').fill('Rohan Iyer');
  await getField(page, 'Mobile number').fill('98765 43210');
  await getField(page, 'Address').fill('12 Hill Road, Bandra, Mumbai');
  await getField(page, 'PIN code').fill('400 050');
  await onStep(kind);
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Send request')).toBeHidden();
}
