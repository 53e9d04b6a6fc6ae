import { getButton } from './app';

/** From the Share quote sheet, saves its PDF as `screenshots/documents/<name>.pdf`. */
export async function saveSharedQuote(page, name) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();
  await (await download).saveAs(`screenshots/documents/${name}.pdf`);
}
