import { existsSync, writeFileSync } from 'node:fs';
import { expect } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory.js';

/** Returns media that occupies scripted.worker.ts until `release` is called. */
export function createBlockingJob() {
  const directory = createTemporaryDirectory();
  return {
    media: `block\n${directory}`,
    waitUntilStarted: () => expect.poll(() => existsSync(`${directory}/started`)).toBe(true),
    release: () => writeFileSync(`${directory}/released`, ''),
  };
}
