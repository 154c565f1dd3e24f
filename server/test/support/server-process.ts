import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../../dist/server/src/main.js', import.meta.url));

export type ServerProcess = ReturnType<typeof spawnServer>;

/** Runs the compiled server in a process group of its own, with only `environment` set. */
export function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [ENTRY_PATH], { env: environment, detached: true });
  const { pid } = child;
  assert(pid, `Could not spawn ${process.execPath}`);

  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exitCode = once(child, 'close').then(() => child.exitCode);

  function waitUntilListening(): Promise<string> {
    return new Promise((resolve, reject) => {
      child.stdout.on('data', function findUrl() {
        const url = output.match(/"url":"([^"]+)"/)?.[1];
        if (!url) return;
        child.stdout.off('data', findUrl);
        resolve(url);
      });
      child.on('close', () => reject(new Error(`The server exited:\n${output}`)));
    });
  }

  /** Signals the whole process group, as a service manager does, and returns the exit code. */
  const stop = (): Promise<number | null> => {
    if (child.exitCode === null && child.signalCode === null) process.kill(-pid, 'SIGTERM');
    return exitCode;
  };

  return { pid, exitCode, getOutput: () => output, waitUntilListening, stop };
}
