import { buildReceipt, getFirstCapture, PHOTO } from '../../test-utils/captures';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { createTestServices } from '../../test-utils/testServices';
import { createHttpParsingService } from '../parsing/httpParsingService';
import { queueReceipt } from './captureActions';
import { uploadCapture } from './uploadCapture';

async function uploadTo(listener) {
  const services = await createTestServices({ isSignedIn: true });
  const parsing = createHttpParsingService(await startHttpServer(listener));
  await queueReceipt(services, PHOTO);
  const capture = await getFirstCapture(services);
  return uploadCapture({ ...services, parsing }, capture, new AbortController().signal);
}

test('a documented reply is parsed', async () => {
  const outcome = await uploadTo((_request, response) => sendJson(response, 200, buildReceipt()));

  expect(outcome).toMatchObject({ status: 'parsed', lines: [{ name: 'Rice' }] });
});

test.each([
  ['no lines', {}],
  ['a line without fields', buildReceipt({ lines: [{}] })],
  ['an invalid date', buildReceipt({ purchasedAt: 'yesterday' })],
])('a reply with %s is an error that is retried', async (_description, body) => {
  const outcome = await uploadTo((_request, response) => sendJson(response, 200, body));

  expect(outcome).toEqual({ status: 'failed', error: 'unavailable' });
});

test.each([
  [200, 'unavailable'],
  [502, 'unavailable'],
  [403, 'rejected'],
  [413, 'too_large'],
])('a proxy’s HTML page with status %i gives the error %s', async (status, error) => {
  const outcome = await uploadTo((_request, response) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Proxy</h1>'),
  );

  expect(outcome).toEqual({ status: 'failed', error });
});
