import { expect, getButton, getFutureDate, test } from '../support/app';
import { openConsole, openRecord } from '../support/console';

const HEADER =
  'Flight;From;To;Date;Departure;Arrival;Fare type;Seats;Net;Commission;Cabin baggage;Check-in baggage;Penalty;Sale cutoff;PNR';

test('departures in the admin console', async ({ page }) => {
  const consolePage = await openConsole(page);
  const saveScreenshot = name =>
    consolePage.screenshot({ path: `screenshots/console/${name}.png` });

  async function uploadRow(row) {
    const buffer = Buffer.from(`${HEADER}\n${row}`);
    await consolePage
      .getByLabel('CSV or XLSX file')
      .setInputFiles({ name: 'departures.csv', mimeType: 'text/csv', buffer });
    await getButton(consolePage, 'Preview').click();
  }

  await consolePage.getByRole('link', { name: 'Upload departures' }).click();
  await uploadRow(
    '6E 2114;Delhi;IXL;12/25/2027;06:15;07:40;Series;20;4.500;250;7;15;3000;24;K7XQ2M',
  );
  await expect(consolePage.getByText('Nothing was imported.')).toBeVisible();
  await saveScreenshot('departure-upload-refused');

  await uploadRow(
    `6E 2114;DEL;IXL;${getFutureDate(30)};06:15;07:40;Series;20;₹4,500;250;7;15;3000;24;K7XQ2M`,
  );
  await consolePage.getByLabel('Reason').fill('Leh summer series');
  await saveScreenshot('departure-preview');

  await getButton(consolePage, 'Import').click();
  await expect(consolePage.getByText('Departures imported: 1.')).toBeVisible();
  await saveScreenshot('departures');

  await openRecord(consolePage, /^Departures/, 'K7XQ2M');
  await expect(consolePage.getByRole('link', { name: 'Download XLSX' })).toBeVisible();
  await saveScreenshot('departure');
});
