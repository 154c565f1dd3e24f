import { Logger } from '@nestjs/common';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { Settings } from '../../src/config/settings.js';
import { ParserPool } from '../../src/media/parser-pool.js';
import { createBlockingJob } from '../support/blocking-job.js';
import { SCRIPTED_WORKER_URL } from '../support/test-server.js';

Logger.overrideLogger(false);
afterEach(() => vi.unstubAllEnvs());

async function startPool(overrides: Partial<Settings> = {}) {
  const pool = new ParserPool<{ pid: number; jobCount: number; environmentAtLoad: object }>(
    { workerUrl: SCRIPTED_WORKER_URL, workerCount: 1 },
    Object.assign(new Settings(), overrides),
  );
  onTestFinished(() => pool.onApplicationShutdown());
  await pool.onModuleInit();

  function runCommand(command: string, signal = new AbortController().signal) {
    return pool.parseMedia({ media: Buffer.from(command), today: '2026-03-01' }, signal);
  }
  return { runCommand };
}

describe("a worker's environment", () => {
  it('disables onnxruntime telemetry even if the operator enabled it', async () => {
    vi.stubEnv('ORT_DISABLE_TELEMETRY', '0');
    const { runCommand } = await startPool();

    expect((await runCommand('parse')).environmentAtLoad).toHaveProperty(
      'ORT_DISABLE_TELEMETRY',
      '1',
    );
  });

  it("omits the server's secrets", async () => {
    vi.stubEnv('AUTH_SECRET', 'secret');
    const { runCommand } = await startPool();

    expect((await runCommand('parse')).environmentAtLoad).not.toHaveProperty('AUTH_SECRET');
  });
});

describe('a failing worker', () => {
  it.each(['crash', 'hang'])(
    'is replaced after a %s, and the queued job completes',
    async command => {
      const { runCommand } = await startPool({ PARSE_TIMEOUT_SECONDS: 5 });
      const { pid } = await runCommand('parse');

      const failingJob = runCommand(command);
      const queuedJob = runCommand('parse');

      await expect(failingJob).rejects.toMatchObject({ code: 'parsing_failed' });
      expect((await queuedJob).pid).not.toBe(pid);
      await expect.poll(() => isRunning(pid)).toBe(false);
    },
  );

  it('is replaced when killed while idle', async () => {
    const { runCommand } = await startPool();
    const { pid } = await runCommand('parse');

    process.kill(pid, 'SIGKILL');
    await expect.poll(() => isRunning(pid)).toBe(false);

    expect(await runCommand('parse')).toMatchObject({ jobCount: 1 });
  });

  it("keeps a parser's exception from the client", async () => {
    const { runCommand } = await startPool();

    await expect(runCommand('throw')).rejects.toMatchObject({
      code: 'parsing_failed',
      message: expect.not.stringContaining('Scripted'),
    });
  });
});

describe('a disconnected client', () => {
  it('has its queued job dropped', async () => {
    const { runCommand } = await startPool();
    const blockingJob = createBlockingJob();
    const runningJob = runCommand(blockingJob.media);
    const client = new AbortController();
    const queuedJob = runCommand('parse', client.signal);

    client.abort(new Error('Disconnected'));

    await expect(queuedJob).rejects.toThrow('Disconnected');
    blockingJob.release();
    await runningJob;
    expect(await runCommand('parse')).toMatchObject({ jobCount: 2 });
  });

  it('does not restart the worker that runs its job', async () => {
    const { runCommand } = await startPool();
    const blockingJob = createBlockingJob();
    const client = new AbortController();
    const runningJob = runCommand(blockingJob.media, client.signal);
    await blockingJob.waitUntilStarted();

    client.abort();
    blockingJob.release();

    expect((await runCommand('parse')).pid).toBe((await runningJob).pid);
  });
});

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}
