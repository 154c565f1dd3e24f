import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Logger } from '@nestjs/common';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createWorkerPool, waitUntilReady } from '../../src/media/worker-pool.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';

Logger.overrideLogger(false);

function createPoolThatCannotLoad() {
  const workerPath = `${createTemporaryDirectory()}/worker.mjs`;
  writeFileSync(workerPath, 'process.exit(1);');
  const pool = createWorkerPool(pathToFileURL(workerPath), 1);
  onTestFinished(() => pool.destroy());
  return pool;
}

describe('waitUntilReady', () => {
  it('rejects when a worker exits while loading', async () => {
    await expect(waitUntilReady(createPoolThatCannotLoad())).rejects.toThrow('Worker exited');
  });

  it('rejects when every worker has already exited', async () => {
    const pool = createPoolThatCannotLoad();
    await expect.poll(() => pool.threads).toEqual([]);

    await expect(waitUntilReady(pool)).rejects.toThrow('Worker exited');
  });
});
