import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns a directory that is deleted when the current test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'stillgood-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
