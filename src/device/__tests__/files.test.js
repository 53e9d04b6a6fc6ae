import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { clear, savePdf, share, storePickedFile } from '../files';

jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  generatePDF.mockResolvedValue({ filePath: '/cache/output.pdf' });
});

afterEach(() => jest.useRealTimers());

test('savePdf starts a conversion only after the previous PDF is stored', async () => {
  await Promise.all([savePdf({ path: 'a.pdf', html: 'A' }), savePdf({ path: 'b.pdf', html: 'B' })]);

  expect(generatePDF.mock.invocationCallOrder[1]).toBeGreaterThan(
    RNFS.moveFile.mock.invocationCallOrder[0],
  );
});

test('savePdf continues after a failed conversion', async () => {
  generatePDF.mockRejectedValueOnce(new Error('Conversion failed'));

  const results = await Promise.allSettled([
    savePdf({ path: 'a.pdf', html: 'A' }),
    savePdf({ path: 'b.pdf', html: 'B' }),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('savePdf continues after a conversion that never settles', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const saves = Promise.allSettled([
    savePdf({ path: 'a.pdf', html: 'A' }),
    savePdf({ path: 'b.pdf', html: 'B' }),
  ]);

  await jest.advanceTimersByTimeAsync(35_000);

  expect((await saves).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('share passes the encoded URI of a copy in the cache', async () => {
  await share('bookings/1/Ticket #7.pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/bookings/1/Ticket%20%237.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('clear erases a picked file', async () => {
  const storedUri = await storePickedFile('file:///tmp/passport.jpg');
  RNFS.exists.mockResolvedValue(true);

  await clear();

  expect(storedUri).toMatch(/^file:\/\/\/cache\/uploads\//);
  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/uploads');
});
