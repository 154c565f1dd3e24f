import { createFakeDevice } from '../../test-utils/fakeDevice';
import { createTestServices, TEST_CREDENTIALS } from '../../test-utils/testServices';
import { ApiError } from '../api/apiError';

test('a first launch clears credentials left by an earlier install', async () => {
  const device = createFakeDevice();
  device.state.flags.clear();

  const { session } = await createTestServices({ device, isSignedIn: true });

  expect(session.getState().status).toBe('signed_out');
  expect(device.state.credentials).toBeNull();
});

test('a 401 expires the session', async () => {
  const { session } = await createTestServices({ isSignedIn: true });

  await expect(
    session.withToken(() => Promise.reject(new ApiError('unauthorized', 401))),
  ).rejects.toThrow(ApiError);

  expect(session.getState().status).toBe('expired');
});

test('a late 401 for an old token leaves a new session alone', async () => {
  const { session } = await createTestServices({ isSignedIn: true });

  const request = session.withToken(async () => {
    await session.start({ ...TEST_CREDENTIALS, token: 'new-token' });
    throw new ApiError('unauthorized', 401);
  });

  await expect(request).rejects.toThrow(ApiError);
  expect(session.getState().status).toBe('signed_in');
});
