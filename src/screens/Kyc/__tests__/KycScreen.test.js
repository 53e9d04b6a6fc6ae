import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import createMemoryDevice from '../../../../dev/testing/createMemoryDevice';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp, { ACCOUNT } from '../../../../dev/testing/renderApp';

const PICKED = {
  status: 'picked',
  file: { uri: 'file://pan.jpg', name: 'pan.jpg', type: 'image/jpeg', size: 1000 },
};
const UPLOAD = { id: 'upload-1', fileName: 'pan.jpg', contentType: 'image/jpeg', sizeBytes: 1000 };

function openKyc({ pickResults = [PICKED], replies } = {}) {
  const agency = { ...ACCOUNT.agency, kycStatus: 'pending_kyc', kycReviewState: 'not_submitted' };
  return renderApp({
    route: ['Kyc'],
    device: createMemoryDevice({ pickResults: [...pickResults] }),
    replies: {
      'GET /me': { ...ACCOUNT, agency },
      'POST /uploads': UPLOAD,
      'PUT /agency/kyc': {},
      ...replies,
    },
  });
}

async function pickPanCard(source = 'Files') {
  await pressButton('Add your PAN card');
  await pressButton(source);
}

test('a denied camera offers files, and the upload succeeds', async () => {
  await openKyc({ pickResults: [{ status: 'denied' }, PICKED] });

  await pickPanCard('Camera');
  await screen.findByText(/Camera access is off/);
  await pressButton('Files');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a failed upload is retried without picking again', async () => {
  const { api } = await openKyc({ replies: { 'POST /uploads': NETWORK_FAILURE } });
  await pickPanCard();
  await screen.findByText(/can’t reach Safardesk/);
  api.replies['POST /uploads'] = UPLOAD;

  await pressButton('Retry');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a file over 15 MB is refused without a request', async () => {
  const { api } = await openKyc({
    pickResults: [{ ...PICKED, file: { ...PICKED.file, size: 16_000_000 } }],
  });

  await pickPanCard();

  expect(await screen.findByText(/over 15 MB/)).toBeOnTheScreen();
  expect(api.listRequests('POST /uploads')).toEqual([]);
});

test('an agency without a GSTIN submits its PAN alone', async () => {
  const { api } = await openKyc();
  await pickPanCard();
  await screen.findByText('Uploaded');
  await typeText('PAN number', 'aapfu0939f');
  await pressButton('Continue');
  const noOption = await screen.findByRole('radio', { name: 'No' });
  await act(async () => fireEvent.press(noOption));
  await pressButton('Continue');
  await typeText('Office address', '12 Fort Road');
  await pressButton('State, Choose');
  await pressButton('Assam');

  await pressButton('Submit for review');

  await waitFor(() =>
    expect(api.listRequests('PUT /agency/kyc')[0].body).toEqual({
      pan: 'AAPFU0939F',
      panUploadId: 'upload-1',
      address: '12 Fort Road',
      stateCode: '18',
    }),
  );
});

test('an agency in review is led to what it can set up meanwhile', async () => {
  const agency = { ...ACCOUNT.agency, kycStatus: 'pending_kyc', kycReviewState: 'in_review' };
  await openKyc({ replies: { 'GET /me': { ...ACCOUNT, agency } } });

  await pressButton(/^Top up your balance/);

  expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
});
