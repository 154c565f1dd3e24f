import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiClient } from '../../services/api/apiClient';
import { ApiError } from '../../services/api/apiError';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

const CODE = '004217';
const CREDENTIALS = { token: 'token', uid: 'uid' };

/** Opens sign-in from "Voice add". `codeFailures` answer the first requests for a code. */
async function renderSignIn({ isNewAccount = false, codeFailures = [] } = {}) {
  const codeRequests = [];
  const apiUrl = await startHttpServer(async (request, response) => {
    const body = JSON.parse((await request.toArray()).join('') || '{}');
    if (request.url === '/auth/code') {
      codeRequests.push(body);
      const [status, code] = codeFailures.shift() ?? [204];
      sendJson(response, status, code && { code });
    } else if (request.url !== '/auth/verify') sendJson(response, 503);
    else if (body.code === CODE) sendJson(response, 200, { ...CREDENTIALS, isNewAccount });
    else sendJson(response, 401, { code: 'invalid_code' });
  });
  const app = await renderApp(await createTestServices({ apiUrl }));
  await app.user.press(screen.getByRole('button', { name: 'Voice add' }));
  return { ...app, codeRequests };
}

async function sendCode(user, email = 'cook@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Code'), text);
}

afterEach(() => jest.restoreAllMocks());

test('a code pasted with spaces signs in', async () => {
  const { user, device } = await renderSignIn();
  await sendCode(user);

  await enterCode(' 004 217 ');

  expect(await screen.findByText('Welcome back. You’re signed in.')).toBeOnTheScreen();
  expect(device.state.credentials).toEqual(CREDENTIALS);
});

test('sign-in leads on to where the user was going', async () => {
  const { user } = await renderSignIn();
  await sendCode(user);

  await enterCode(CODE);

  expect(await screen.findByRole('heading', { name: 'What did you buy?' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email address', { includeHiddenElements: true })).toBeNull();
});

test('the app says when the account is new', async () => {
  const { user } = await renderSignIn({ isNewAccount: true });
  await sendCode(user);

  await enterCode(CODE);

  expect(await screen.findByText(/new account/)).toBeOnTheScreen();
});

test('a mistyped address is not sent', async () => {
  const { user, codeRequests } = await renderSignIn();

  await sendCode(user, 'cook@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/such as name@example.com/);
  expect(codeRequests).toEqual([]);
});

test('an incomplete code says how many digits are needed', async () => {
  const { user } = await renderSignIn();
  await sendCode(user);
  await enterCode('004');

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits');
});

test('a refused code offers "Sign in again", which sends a new one', async () => {
  const { user, codeRequests } = await renderSignIn();
  await sendCode(user, ' Cook@Example.com');
  await enterCode('111111');

  await user.press(await screen.findByRole('button', { name: 'Sign in again' }));

  expect(await screen.findByText(/sent a new code/)).toBeOnTheScreen();
  expect(codeRequests).toEqual([{ email: 'cook@example.com' }, { email: 'cook@example.com' }]);
});

test.each([
  [429, 'rate_limited', /too many tries/],
  [503, 'mail_unavailable', /couldn’t send the email/],
  [400, 'invalid_request', /can’t email that address/],
])('a %i %s is explained', async (status, code, expectedMessage) => {
  const { user } = await renderSignIn({ codeFailures: [[status, code]] });

  await sendCode(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('Retry after a timeout verifies the same code', async () => {
  const { user } = await renderSignIn();
  await sendCode(user);
  jest.spyOn(ApiClient.prototype, 'postJson').mockRejectedValueOnce(new ApiError('timeout'));
  await enterCode(CODE);
  await screen.findByText(/took too long/);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/You’re signed in/)).toBeOnTheScreen();
});

test('the screen says when the phone is offline', async () => {
  const { device } = await renderSignIn();

  act(() => device.state.isOnline.setState(false));

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});
