import { API_URL, expect, getButton, sendApiRequest } from './app';

/** Opens the admin console in a new tab of the test's browser, signed in as a new admin user. */
export async function openConsole(page) {
  const adminUser = await sendApiRequest(null, 'POST', '/dev/admin-users');
  const consolePage = await page.context().newPage();
  await consolePage.setViewportSize({ width: 1280, height: 800 });
  await consolePage.goto(`${API_URL}/admin/`);
  await consolePage.getByLabel('E-mail').fill(adminUser.email);
  await consolePage.getByLabel('Password').fill(adminUser.password);
  await consolePage.getByLabel('Authenticator code').fill(adminUser.code);
  await getButton(consolePage, 'Sign in').click();
  await expect(consolePage.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  return consolePage;
}

/** Opens the newest row that has `rowText`, on the page that the menu calls `menuName`. */
export async function openRecord(consolePage, menuName, rowText) {
  await consolePage.getByRole('navigation').getByRole('link', { name: menuName }).click();
  await consolePage.getByRole('row').filter({ hasText: rowText }).getByRole('link').first().click();
}

/** Runs an action of the open record. `fields` maps labels to the text to type. */
export async function runAction(consolePage, label, fields = {}) {
  await consolePage.getByRole('link', { name: label, exact: true }).click();
  for (const [fieldLabel, text] of Object.entries({ Reason: 'Checked', ...fields })) {
    await consolePage.getByLabel(fieldLabel).fill(text);
  }
  await getButton(consolePage, label).click();
  await expect(consolePage.getByText(`Done: ${label}.`)).toBeVisible();
}
