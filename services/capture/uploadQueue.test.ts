import { reviewLinesTable } from '../../database/reviewLines';
import { buildParsedLine, buildReceipt, getFirstCapture, PHOTO } from '../../test-utils/captures';
import { TODAY } from '../../test-utils/fakeDevice';
import { createTestServices, TEST_CREDENTIALS } from '../../test-utils/testServices';
import { ApiError } from '../api/apiError';
import { discardCapture, queueReceipt, queueRecording, retryCapture } from './captureActions';
import { UploadQueue } from './uploadQueue';

let services;
let parseReceipt;
let queue;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices({ isSignedIn: true });
  parseReceipt = services.parsing.parseReceipt.mockResolvedValue(buildReceipt());
});

afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

/** Runs the work that is due now, which excludes any backoff. */
function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function startQueue() {
  queue = new UploadQueue(services);
  queue.start();
  return flushPromises();
}

async function startWithReceipt() {
  const captureId = await queueReceipt(services, PHOTO);
  await startQueue();
  return captureId;
}

/** Leaves the next upload pending, whatever its signal says, until `resolve` is called. */
function deferNextReply() {
  const reply = {};
  parseReceipt.mockImplementationOnce(({ signal }) => {
    reply.signal = signal;
    return new Promise(resolve => (reply.resolve = () => resolve(buildReceipt())));
  });
  return reply;
}

async function expectCapture(fields) {
  await flushPromises();
  expect(await getFirstCapture(services)).toMatchObject(fields);
}

describe('a parsed capture', () => {
  test('a receipt moves to review with its subtotal and date', async () => {
    parseReceipt.mockResolvedValue(buildReceipt({ subtotal: 2.5, purchasedAt: '2026-05-11' }));

    await startWithReceipt();

    await expectCapture({ status: 'review', subtotal: 250, purchasedAt: '2026-05-11' });
    expect(await reviewLinesTable.getAll(services.database)).toMatchObject([
      { draft: { name: 'Rice', purchasedAt: '2026-05-11' } },
    ]);
  });

  test('a receipt date in the future is ignored', async () => {
    parseReceipt.mockResolvedValue(buildReceipt({ purchasedAt: '2026-11-05' }));

    await startWithReceipt();

    await expectCapture({ purchasedAt: TODAY });
  });

  test('a recording moves to review with its transcript', async () => {
    const reply = { transcript: 'rice', lines: [buildParsedLine()] };
    services.parsing.parseRecording.mockResolvedValue(reply);
    await startQueue();

    await queueRecording(services, { uri: 'file:///tmp/a.m4a', mimeType: 'audio/mp4' });

    await expectCapture({ status: 'review', transcript: 'rice' });
  });

  test('uploads run one at a time', async () => {
    const reply = deferNextReply();
    await queueReceipt(services, PHOTO);
    await startWithReceipt();
    expect(parseReceipt).toHaveBeenCalledTimes(1);

    reply.resolve();
    await flushPromises();

    expect(parseReceipt).toHaveBeenCalledTimes(2);
  });
});

describe('retries', () => {
  test('being offline uses no attempt, and reconnecting uploads', async () => {
    services.device.state.isOnline.setState(false);
    await startWithReceipt();
    await jest.runAllTimersAsync();
    await expectCapture({ status: 'queued', failedAttemptCount: 0 });

    services.device.state.isOnline.setState(true);

    await expectCapture({ status: 'review' });
  });

  test('losing the connection during an upload uses no attempt', async () => {
    parseReceipt.mockImplementation(async () => {
      services.device.state.isOnline.setState(false);
      throw new ApiError('unreachable');
    });

    await startWithReceipt();

    await expectCapture({ status: 'queued', failedAttemptCount: 0 });
  });

  test('a 5xx is retried after a backoff', async () => {
    parseReceipt.mockRejectedValueOnce(new ApiError('server', 503));
    await startWithReceipt();
    await expectCapture({ status: 'queued', failedAttemptCount: 1 });

    await jest.runAllTimersAsync();

    await expectCapture({ status: 'review' });
  });

  test('online with every request timing out, it fails after three attempts and keeps its image', async () => {
    parseReceipt.mockRejectedValue(new ApiError('timeout'));

    await startWithReceipt();
    await jest.runAllTimersAsync();

    await expectCapture({ status: 'failed', error: 'unavailable' });
    expect(parseReceipt).toHaveBeenCalledTimes(3);
    expect(await services.device.mediaFiles.listFileNames()).toHaveLength(1);
  });

  test('attempts count across a restart', async () => {
    parseReceipt.mockRejectedValue(new ApiError('timeout'));
    await startWithReceipt();
    queue.stop();

    await startQueue();
    await jest.runAllTimersAsync();

    expect(parseReceipt).toHaveBeenCalledTimes(3);
  });

  test.each([
    [413, 'payload_too_large', 'too_large'],
    [422, 'unreadable_media', 'unreadable'],
    [429, 'rate_limited', 'rate_limited'],
    [400, 'invalid_request', 'rejected'],
  ])('a %i fails at once', async (status, code, error) => {
    parseReceipt.mockRejectedValue(new ApiError('rejected', status, code));

    await startWithReceipt();

    await expectCapture({ status: 'failed', error });
  });

  test('a 401 fails the capture, and a retry works after sign-in', async () => {
    parseReceipt.mockRejectedValueOnce(new ApiError('unauthorized', 401));
    const captureId = await startWithReceipt();
    await expectCapture({ status: 'failed', error: 'unauthorized' });

    await services.session.start(TEST_CREDENTIALS);
    await retryCapture(services, captureId);

    await expectCapture({ status: 'review' });
  });
});

describe('faults', () => {
  test('a kill during an upload is resumed at the next launch', async () => {
    deferNextReply();
    await startWithReceipt();
    queue.stop();
    await expectCapture({ status: 'parsing' });
    services.device.state.isOnline.setState(false);

    await startQueue();

    await expectCapture({ status: 'queued', failedAttemptCount: 0 });
  });

  test('a missing media file fails without a request', async () => {
    await queueReceipt(services, PHOTO);
    services.device.mediaFiles.files.clear();

    await startQueue();

    await expectCapture({ status: 'failed', error: 'media_missing' });
    expect(parseReceipt).not.toHaveBeenCalled();
  });

  test('signing out aborts the upload and keeps the capture queued', async () => {
    const reply = deferNextReply();
    await startWithReceipt();

    await services.session.end();
    reply.resolve();

    expect(reply.signal.aborted).toBe(true);
    await expectCapture({ status: 'queued', failedAttemptCount: 0 });
  });

  test('deleting the capture aborts the upload, and a late reply writes nothing', async () => {
    const reply = deferNextReply();
    await discardCapture(services, await startWithReceipt());
    const dataAfterDeletion = services.device.sqlite.dump();

    reply.resolve();
    await flushPromises();

    expect(reply.signal.aborted).toBe(true);
    expect(services.device.sqlite.dump()).toEqual(dataAfterDeletion);
  });

  test('a stopped queue aborts the upload, and a late reply writes nothing', async () => {
    const reply = deferNextReply();
    await startWithReceipt();
    queue.stop();
    const dataAfterStop = services.device.sqlite.dump();

    reply.resolve();
    await flushPromises();

    expect(reply.signal.aborted).toBe(true);
    expect(services.device.sqlite.dump()).toEqual(dataAfterStop);
  });

  test('a disk too full for the lines fails the capture and stores none of them', async () => {
    const reply = deferNextReply();
    await startWithReceipt();

    services.device.sqlite.failWriteAfter(1);
    reply.resolve();

    await expectCapture({ status: 'failed', error: 'storage_full' });
    expect(await reviewLinesTable.getAll(services.database)).toEqual([]);
  });

  test('a disk too full to start the upload is tried again later', async () => {
    await queueReceipt(services, PHOTO);
    services.device.sqlite.failWriteAfter(0);
    await startQueue();
    await expectCapture({ status: 'queued' });

    await jest.runAllTimersAsync();

    await expectCapture({ status: 'review' });
  });
});
