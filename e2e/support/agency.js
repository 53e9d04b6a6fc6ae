import { randomInt } from 'node:crypto';

import { createAgency, expect, getButton, getField, getText, openApp, sendApiRequest } from './app';
import { SANDBOX_URL, sendControlRequest } from './sandbox';

/** A name that no parallel test uses. */
export const createUniqueName = prefix => `${prefix} ${randomInt(10_000, 100_000)}`;

export function createRegistration() {
  const digits = randomInt(10_000_000, 100_000_000);
  return {
    agencyName: createUniqueName('Nair Holidays'),
    mobile: `+9197${digits}`,
    email: `meera${digits}@example.com`,
    password: 'correct horse battery',
  };
}

/** Waits for a code in the sandbox's inbox, and returns the newest. */
export async function readSmsCode(mobile) {
  async function findCode() {
    const response = await fetch(`${SANDBOX_URL}/inbox/messages?to=${encodeURIComponent(mobile)}`);
    const { messages } = await response.json();
    return messages.map(message => message.text.match(/^\d{6}/)?.[0]).find(Boolean);
  }
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

/** From Sign in to the code screen. */
export async function submitRegistration(page, registration) {
  await getButton(page, 'Register your agency').click();
  await getField(page, 'Agency name').fill(registration.agencyName);
  await getField(page, 'Your name').fill('Meera Nair');
  await getField(page, 'Mobile number').fill(registration.mobile);
  await getField(page, 'E-mail').fill(registration.email);
  await getField(page, 'Password').fill(registration.password);
  await getButton(page, 'Send code').click();
}

export async function signIn(page, identifier, password) {
  await getField(page, 'Mobile number or e-mail').fill(identifier);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function openSetting(page, title) {
  await openTab(page, 'Agency');
  await getButton(page, title).click();
}

export const IMAGE_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

/** Fills the upload box that is titled `title`, through Files. */
export async function uploadImage(page, title) {
  await getButton(page, title).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Files').click();
  await (await chooserPromise).setFiles(IMAGE_PATH);
  await expect(getButton(page, title)).toBeHidden();
  await expect(getText(page, 'Uploading…')).toBeHidden();
}

/** From the first step of KYC to its receipt. `onStep` is called on each filled step. */
export async function submitKyc(page, onStep = () => {}) {
  await getField(page, 'PAN number').fill('aapfu0939f');
  await uploadImage(page, 'Add your PAN card');
  await onStep('pan');
  await getButton(page, 'Continue').click();
  await getField(page, 'GSTIN').fill('27AAPFU0939F1ZV');
  await uploadImage(page, 'Add your GST certificate');
  await onStep('gst');
  await getButton(page, 'Continue').click();
  await getField(page, 'Office address').fill('12 Fort Road, Mumbai 400001');
  await onStep('address');
  await getButton(page, 'Submit for review').click();
  await expect(getText(page, 'Documents in review')).toBeVisible();
}

/** From a screen with the balance card. Returns the tab of the gateway's checkout page. */
export async function startTopUp(page, amount, method) {
  await getButton(page, 'Top up').click();
  await getField(page, 'Amount').fill(amount);
  await page.getByRole('radio', { name: method, exact: true }).click();
  const checkoutPromise = page.context().waitForEvent('page');
  await getButton(page, /^Pay ₹/).click();
  return checkoutPromise;
}

/** Sets a WebhookRule of dev/sandbox/gateway/orders.py for every top-up of `agency`. */
export function setWebhookRule(agency, rule) {
  return sendControlRequest('PUT', `/gateway/webhooks/${agency.agencyId}`, rule);
}

export function releaseWebhooks(agency) {
  return sendControlRequest('POST', `/gateway/webhooks/${agency.agencyId}/release`);
}

/** From the Wallet tab to the list of claims. */
export async function claimDeposit(page, amount, bankReference) {
  await getButton(page, /^Paid by cash/).click();
  await getField(page, 'Amount').fill(amount);
  await getField(page, 'Bank reference').fill(bankReference);
  await uploadImage(page, 'Add the slip');
  await getButton(page, 'Send claim').click();
  await expect(page.getByRole('heading', { name: 'Deposit claims' })).toBeVisible();
}

/** From any tab, and back to Home. The logo is 192 pixels square. */
export async function uploadLogo(page) {
  await openSetting(page, 'Logo and invoice header');
  await uploadImage(page, 'Add your logo');
  await expect(getButton(page, 'Change your logo')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
}

/** Pays by the test card, on the gateway's checkout page. */
export async function payByCard(checkout) {
  await checkout.getByLabel('Card number').fill('4111 1111 1111 1111');
  await getButton(checkout, /^Pay ₹/).click();
  await expect(checkout.getByText('Payment successful')).toBeVisible();
}

/** Opens the app with a balance of ₹77,777 and a default markup of ₹263 on `product`. */
export async function openAppWithMarkup(page, product) {
  const agency = await createAgency({ balancePaise: 7_777_700 });
  const rule = { type: 'fixed', value: '26300', appliesTo: 'per_booking' };
  await sendApiRequest(agency, 'PUT', `/markup-rules/${product}`, rule);
  await openApp(page, agency);
}
