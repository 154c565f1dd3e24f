import { existsSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { MediaError } from '../../src/media/media-error.js';
import { createJobHandler } from '../../src/media/parser-worker.js';

const environmentAtLoad = { ...process.env };
let jobCount = 0;

/** A parser whose "media" is a command, for faults that the real engines cannot produce on demand. */
export const handleJob = createJobHandler(async (media, today, region) => {
  jobCount += 1;
  const [command, directory] = Buffer.from(media).toString().split('\n');

  if (command === 'crash') process.kill(process.pid, 'SIGKILL');
  if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (command === 'throw') throw new Error('Scripted failure');
  if (command === 'unreadable' || command === 'too_large') {
    throw new MediaError(command, `Scripted refusal: ${command}`);
  }
  if (command === 'block') {
    writeFileSync(`${directory}/started`, '');
    while (!existsSync(`${directory}/released`)) await setTimeout(20);
  }
  return { pid: process.pid, jobCount, today, region, byteCount: media.length, environmentAtLoad };
});

export { confirmReady } from '../../src/media/parser-worker.js';
