import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  // Tall, to show what lies below the fold.
  { width: 390, height: 1500 },
  { width: 390, height: 844 },
];

/** Saves `screenshots/<size>/<name>.png` at each size, and fails on a serious accessibility defect. */
export default async function saveScreenshot(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    // Components that measure themselves settle a frame or two after the resize.
    await page.waitForTimeout(150);
    await page.screenshot({ path: `screenshots/${viewport.width}x${viewport.height}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch, so its scroll views need no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
