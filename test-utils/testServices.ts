import { createAppServices } from '../services/appServices';
import { createFakeDevice, type FakeDevice } from './fakeDevice';

export const TEST_CREDENTIALS = { uid: 'test-uid', token: 'test-token' };

export interface TestServicesOptions {
  device?: FakeDevice;
  /** The address of a `startHttpServer` server. The default has no host, so no request leaves. */
  apiUrl?: string;
  isSignedIn?: boolean;
}

/** Returns the app's services over a fake device, real SQLite and a mocked parsing service. */
export async function createTestServices({
  device = createFakeDevice(),
  apiUrl = '',
  isSignedIn = false,
}: TestServicesOptions = {}) {
  if (isSignedIn) device.state.credentials = TEST_CREDENTIALS;
  const parsing = { parseReceipt: jest.fn(), parseRecording: jest.fn() };
  const services = await createAppServices({
    deviceServices: device,
    apiUrl,
    parsingService: parsing,
  });
  return { ...services, device, parsing, apiUrl };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
