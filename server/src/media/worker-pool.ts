import { tmpdir } from 'node:os';
import { Logger } from '@nestjs/common';
import { Tinypool } from 'tinypool';

/**
 * Starts `workerCount` child processes, and replaces any that exits or whose task is aborted.
 * Threads are not an option: terminating one during onnxruntime inference aborts the whole process.
 */
export function createWorkerPool(workerUrl: URL, workerCount: number): Tinypool {
  const pool = new Tinypool({
    filename: workerUrl.href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: workerCount,
    maxThreads: workerCount,
    // Workers decode untrusted files, so they inherit none of the server's secrets.
    env: {
      NODE_OPTIONS: process.env.NODE_OPTIONS ?? '',
      TMPDIR: tmpdir(),
      // onnxruntime-node sends telemetry unless this is set when it loads.
      ORT_DISABLE_TELEMETRY: '1',
      // Limits heap fragmentation under glibc, as sharp's documentation advises.
      MALLOC_ARENA_MAX: '2',
    },
  });

  const logger = new Logger('WorkerPool');
  pool.on('error', (error: unknown) => logger.error({ err: error }, 'Idle worker failed'));
  return pool;
}

/** Resolves when the workers have loaded their engine, and rejects if one cannot load it. */
export function waitUntilReady(pool: Tinypool): Promise<unknown> {
  return new Promise((resolve, reject) => {
    // Tinypool leaves a task queued indefinitely when the worker spawned for it fails to load.
    pool.once('error', reject);
    const confirmations = Array.from({ length: pool.options.maxThreads }, () =>
      pool.run(null, { name: 'confirmReady' }),
    );
    Promise.all(confirmations).then(resolve, reject);
  });
}
