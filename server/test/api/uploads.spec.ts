import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { MAX_IMAGE_BYTES } from '../../../shared/limits.js';
import { MAX_UPLOAD_BYTES } from '../../src/media/upload-limits.js';
import { createBlockingJob } from '../support/blocking-job.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ QUEUED_UPLOADS_PER_WORKER: '0' });
});
afterAll(() => server.stop());

let token: string;
beforeEach(async () => {
  ({ token } = await server.api.signIn());
});

async function occupyReceiptWorker() {
  const job = createBlockingJob();
  const request = server.api.uploadReceipt(token, job.media);
  const response = request.catch(() => null);
  await job.waitUntilStarted();
  onTestFinished(async () => {
    job.release();
    await response;
    // Queues behind the blocking job, which outlives an aborted request.
    await server.api.uploadReceipt(token, 'receipt');
  });
  return { request, release: job.release };
}

describe('upload fields', () => {
  it("passes the phone's date to the parser", async () => {
    const { body } = await server.api.uploadReceipt(token, 'receipt').field('today', '2026-03-01');

    expect(body.today).toBe('2026-03-01');
  });

  it("passes the phone's region to the voice parser", async () => {
    const { body } = await server.api.uploadRecording(token, 'recording').field('region', 'GB');

    expect(body.region).toBe('GB');
  });

  it('defaults to the UTC date', async () => {
    const { body } = await server.api.uploadRecording(token, 'recording');

    expect(Date.now() - Date.parse(body.today)).toBeLessThan(25 * 3_600_000);
  });

  it('refuses a date that does not exist', async () => {
    expect(
      (await server.api.uploadReceipt(token, 'receipt').field('today', '2026-02-30')).status,
    ).toBe(400);
  });

  it('names the missing file field', async () => {
    expect(await server.api.sendRequest('post', '/voice', token)).toMatchObject({
      status: 400,
      body: { message: 'audio must be a multipart file' },
    });
  });

  it('refuses a second file', async () => {
    const request = server.api
      .uploadReceipt(token, 'first')
      .attach('image', Buffer.from('second'), 'b.jpg');

    expect((await request).status).toBe(400);
  });

  it.each([
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    'multipart/mixed; boundary=x',
    'image/jpeg',
  ])('refuses a malformed body of type %s', async type => {
    const request = server.api
      .sendRequest('post', '/receipts', token)
      .type(type)
      .send(Buffer.from('--x\r\nbroken'));

    expect(await request).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('upload size', () => {
  it('accepts the largest file that the app sends', async () => {
    const { body } = await server.api.uploadReceipt(token, Buffer.alloc(MAX_IMAGE_BYTES));

    expect(body.byteCount).toBe(MAX_IMAGE_BYTES);
  });

  it('refuses a larger body and states the limit', async () => {
    expect(await server.api.uploadReceipt(token, Buffer.alloc(MAX_UPLOAD_BYTES))).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large', message: 'The file is larger than 10 MB.' },
    });
  });

  it('refuses a larger body that declares no length', async () => {
    const form = new FormData();
    form.set('image', new Blob([Buffer.alloc(MAX_UPLOAD_BYTES + 1)]));
    const { body, headers } = new Response(form);
    headers.set('Authorization', `Bearer ${token}`);

    const { status } = await fetch(`${server.api.url}/receipts`, {
      method: 'POST',
      body,
      headers,
      duplex: 'half',
    });

    expect(status).toBe(413);
  });
});

describe("a parser's refusal", () => {
  it.each([
    ['unreadable', 422, 'unreadable_media'],
    ['too_large', 413, 'payload_too_large'],
  ])('answers %s with %i', async (reason, status, code) => {
    expect(await server.api.uploadReceipt(token, reason)).toMatchObject({
      status,
      body: { code, message: `Scripted refusal: ${reason}` },
    });
  });
});

describe('a full queue', () => {
  it('answers 503 with Retry-After', async () => {
    await occupyReceiptWorker();

    expect(await server.api.uploadReceipt(token, Buffer.alloc(MAX_IMAGE_BYTES))).toMatchObject({
      status: 503,
      body: { code: 'overloaded' },
      headers: { 'retry-after': '10' },
    });
  });

  it('does not affect the other kind of upload', async () => {
    await occupyReceiptWorker();

    expect((await server.api.uploadRecording(token, 'recording')).status).toBe(200);
  });

  it("frees a disconnected client's slot", async () => {
    const { request } = await occupyReceiptWorker();

    request.abort();

    // A request without a file is refused with 400 only after it is admitted.
    await expect
      .poll(async () => (await server.api.sendRequest('post', '/receipts', token)).status)
      .toBe(400);
  });
});
