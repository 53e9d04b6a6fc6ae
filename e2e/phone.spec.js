import { createLeg, expect, getButton, getField, openFundedApp, test } from './support/app';
import { openFlightReview } from './support/flights';
import { ADULT, bookAndPay, fillTraveller } from './support/review';

test('the focused field stays visible when the keyboard shrinks the screen', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Register/).click();
  const field = getField(page, 'Password');
  await field.focus();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(field).toBeInViewport({ ratio: 1 });
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a flight is booked through sheets and the pay slider', async ({ page }) => {
    await openFundedApp(page);
    await openFlightReview(page, createLeg('DEL', 'BOM', 9));
    await fillTraveller(page, 'Adult 1', ADULT);
    await getButton(page, 'Edit markup').click();
    await getButton(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await bookAndPay(page);
  });
});
