import { expect, getText } from './app';
import saveScreenshot from './screenshot';

/** Saves the screenshot `name` once `text` is visible. */
export default async function saveLoadedScreenshot(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await saveScreenshot(page, name);
}
