import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const DISPLAYS = [
  { directory: '360x640', width: 360, height: 640 },
  { directory: '360x640-text130', width: 360, height: 640, fontScale: 1.3 },
  // The two tall ones show what lies below the fold.
  { directory: '360x1500-text130', width: 360, height: 1500, fontScale: 1.3 },
  { directory: '390x1500', width: 390, height: 1500 },
  { directory: '430x932', width: 430, height: 932 },
  // Last, since it is the viewport in which the test continues.
  { directory: '390x844', width: 390, height: 844 },
];

// Components that measure themselves settle a frame or two after a layout change.
const LAYOUT_DELAY_MS = 150;

/**
 * Runs in the page. Draws text as a phone does at `fontScale`, and returns a function that undoes
 * it. react-native-web keeps the scaling props out of the DOM, so they are read from React's tree.
 */
function applyFontScale(fontScale) {
  function getProp(element, name) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[name] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[name];
  }

  function getScale(element) {
    return getProp(element, 'allowFontScaling') === false
      ? 1
      : Math.min(fontScale, getProp(element, 'maxFontSizeMultiplier') ?? fontScale);
  }

  function setScale({ element, fontSize, lineHeight }, scale) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  const selector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const texts = [...document.querySelectorAll(selector)].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const inlineStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, fontSize, lineHeight, inlineStyle };
  });
  texts.forEach(text => setScale(text, getScale(text.element)));

  function isOverflowing(element) {
    // scrollWidth is rounded, and misses the fraction of a pixel that causes an ellipsis.
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.01 ||
      element.scrollHeight > element.clientHeight + 2
    );
  }

  for (const { element } of texts) {
    if (element.dir === 'auto' && getProp(element, 'adjustsFontSizeToFit')) {
      const parts = texts.filter(text => element.contains(text.element));
      const minRatio = getProp(element, 'minimumFontScale') ?? 0.3;
      for (let ratio = 0.98; ratio >= minRatio && isOverflowing(element); ratio -= 0.02) {
        parts.forEach(part => setScale(part, getScale(part.element) * ratio));
      }
    }
  }

  return () =>
    texts.forEach(({ element, inlineStyle }) => Object.assign(element.style, inlineStyle));
}

async function captureDisplay(page, name, { directory, width, height, fontScale }) {
  const path = `screenshots/${directory}/${name}.png`;
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (!fontScale) {
    await page.screenshot({ path });
    return;
  }
  const resetHandle = await page.evaluateHandle(applyFontScale, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path });
  await resetHandle.evaluate(resetFontScale => resetFontScale());
}

export async function expectAccessiblePage(page, name) {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch, so its scroll views need no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Saves `screenshots/<display>/<name>.png` for each display, and fails on a serious accessibility defect. */
export default async function saveScreenshot(page, name) {
  for (const display of DISPLAYS) {
    await captureDisplay(page, name, display);
  }
  await expectAccessiblePage(page, name);
}
