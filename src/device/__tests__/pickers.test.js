import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickFile, pickPhoto } from '../pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('../files', () => ({ storePickedFile: async fileUri => fileUri }));
jest.useFakeTimers();

const CLOUD_FILE = {
  uri: 'content://drive/7',
  name: 'PAN.pdf',
  type: 'application/pdf',
  size: 900,
};

test('pickFile returns a local copy of a content:// file', async () => {
  pick.mockResolvedValue([CLOUD_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/upload' }]);

  const { file } = await pickFile();

  expect(file).toEqual({ ...CLOUD_FILE, uri: 'file:///cache/upload' });
});

test('pickFile rejects if the file cannot be copied', async () => {
  pick.mockResolvedValue([CLOUD_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No network' }]);

  await expect(pickFile()).rejects.toThrow('No network');
});

test('on iOS, pickPhoto resolves only after the library has slid out', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg' }] });
  const handleResult = jest.fn();

  pickPhoto().then(handleResult);

  await jest.advanceTimersByTimeAsync(400);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(400);
  expect(handleResult).toHaveBeenCalledWith(expect.objectContaining({ status: 'picked' }));
});
