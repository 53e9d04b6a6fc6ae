import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export const API_URL = `http://localhost:${Number(process.env.E2E_PORT ?? 4050) + 1}`;

/** Runs in the page. A browser draws a string that is outside <Text>, and a phone does not. */
function throwOnRawText() {
  function checkNode(node) {
    const parent = node.parentElement;
    const isInView = parent?.matches('[class^="css-"]') && !parent.closest('[dir="auto"]');
    if (node.nodeType === Node.TEXT_NODE && isInView) {
      throw new Error(`text="${node.data}" is rendered outside <Text>`);
    }
    node.childNodes.forEach(checkNode);
  }

  new MutationObserver(mutations =>
    mutations.forEach(({ addedNodes }) => addedNodes.forEach(checkNode)),
  ).observe(document, { childList: true, subtree: true });
}

/** Playwright's `test`, failing on an uncaught error or raw text in the app, and on any 500 from the API. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on(
      'response',
      response => response.status() === 500 && problems.push(`500 from ${response.url()}`),
    );
    await page.addInitScript(throwOnRawText);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Calls the API as `agency`'s user, to arrange what a test is not about. */
export async function sendApiRequest(agency, method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(agency && { Authorization: `Bearer ${agency.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned status=${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/**
 * Creates an active agency with one user. `fields` are those of SampleAgency in dev/agencies.py.
 * @returns {Promise<{token, agencyId, mobile, email, password}>} `email` is the default contact of
 *   its bookings, and so the scope of sandbox rules about them.
 */
export function createAgency(fields = {}) {
  return sendApiRequest(null, 'POST', '/dev/agencies', fields);
}

/** Opens the app on Home, signed in as `agency`'s user. */
export async function openApp(page, agency) {
  // Any response of this origin gives access to its storage without starting the app.
  await page.goto('/api/me');
  await page.evaluate(token => {
    localStorage.setItem('app.store:session', JSON.stringify({ state: { token }, version: 1 }));
  }, agency.token);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Opens the app as a new agency with ₹1,00,000, and returns the agency. */
export async function openFundedApp(page) {
  const agency = await createAgency({ balancePaise: 10_000_000 });
  await openApp(page, agency);
  return agency;
}

/** Screens under the current one stay in the page, so text and label queries need this filter. */
export const getText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const getField = (scope, label) => scope.getByRole('textbox', { name: label, exact: true });

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** A FormCard by its title, or a PriceRow by its label. */
export const getGroup = (scope, name) =>
  scope.getByRole('group', { name, exact: typeof name === 'string' });

/** The date `dayCount` days from today in India, as `YYYY-MM-DD`. */
export function getFutureDate(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Kolkata',
  });
}

/** A flight leg that departs `dayCount` days from today. */
export function createLeg(origin, destination, dayCount) {
  return { origin, destination, date: getFutureDate(dayCount) };
}

/** Picks `date` in the open month grid, moving forward as needed. */
export async function pickDate(page, date) {
  const dayText = new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const day = getButton(page, new RegExp(`, ${dayText}`));
  await expect(getButton(page, 'Next month')).toBeVisible();
  while (!(await day.isVisible())) {
    await getButton(page, 'Next month').click();
  }
  await day.click();
}
