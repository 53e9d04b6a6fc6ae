import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp, { ACCOUNT } from '../../../../dev/testing/renderApp';

const SESSION = { token: 'session-token', ...ACCOUNT };

async function submitSignIn(reply, identifier = '98765 43210') {
  const app = await renderApp({ isSignedIn: false, replies: { 'POST /auth/sign-in': reply } });
  await typeText('Mobile number or e-mail', identifier);
  await typeText('Password', 'correct horse');
  await pressButton('Sign in');
  return app;
}

async function submitCode(reply) {
  const app = await renderApp({
    isSignedIn: false,
    route: ['VerifyCode', { token: 'registration-token', mobile: '+919876543210' }],
    replies: { 'POST /auth/verify': reply },
  });
  await typeText('Code', '123456');
  return app;
}

test('signing in opens Home', async () => {
  await submitSignIn(SESSION);

  expect(await screen.findByText('Upcoming trips')).toBeOnTheScreen();
});

test('a refused sign-in keeps what was typed', async () => {
  await submitSignIn(createErrorReply(400, 'invalid_credentials'));

  expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number or e-mail')).toHaveDisplayValue('98765 43210');
});

test('a malformed identifier is refused without a request', async () => {
  const { api } = await submitSignIn(SESSION, '98765');

  expect(await screen.findByText(/10-digit mobile number or your e-mail/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('the sixth digit sends the code, with the registration token', async () => {
  const { api } = await submitCode(SESSION);

  await screen.findByText('Upcoming trips');
  expect(api.listRequests('POST /auth/verify')[0].headers.Authorization).toBe(
    'Bearer registration-token',
  );
});

test('a registered number is told to sign in', async () => {
  await submitCode(createErrorReply(422, 'invalid_fields', { fields: { mobile: 'mobile_taken' } }));

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
  await renderApp({ replies: { 'GET /me': createErrorReply(401, 'unauthorized') } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  ['Register', undefined, 'Agency name'],
  ['ResetPassword', { identifier: '9876543210' }, 'New password'],
])('leaving %s with typed text asks first', async (routeName, params, label) => {
  await renderApp({ isSignedIn: false, route: [routeName, params] });
  await typeText(label, 'Nair Holidays');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
