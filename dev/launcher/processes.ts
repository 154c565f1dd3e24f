import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { PROJECT_DIRECTORY, type Command } from './commands';
import { SetupError } from './SetupError';

const POLL_INTERVAL_MILLISECONDS = 250;
const READINESS_TIMEOUT_MILLISECONDS = 300_000;
const KILL_TIMEOUT_MILLISECONDS = 5000;

export interface ProcessGroup {
  /** Resolves when every process has exited: with true, unless one of them failed. */
  exited: Promise<boolean>;
  stop(): Promise<void>;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

function spawnProcesses(commands: Command[]): ProcessGroup {
  const PATH = [path.join(PROJECT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(
    path.delimiter,
  );
  const group = concurrently(
    commands.map(({ name, command, env }) => ({ name, command, env: { ...env, PATH } })),
    {
      cwd: PROJECT_DIRECTORY,
      padPrefix: true,
      prefixColors: ['auto'],
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MILLISECONDS,
    },
  );
  const exited = group.result.then(
    () => true,
    () => false,
  );
  return {
    exited,
    async stop() {
      for (const command of group.commands) command.kill();
      await exited;
    },
  };
}

/**
 * Starts `commands` and resolves once all are ready. The exit of one of them, or a signal to this
 * process, stops the others.
 */
export async function startProcesses(commands: Command[]): Promise<ProcessGroup> {
  const group = spawnProcesses(commands);
  const hasExited = group.exited.then(() => true);
  const deadline = Date.now() + READINESS_TIMEOUT_MILLISECONDS;

  for (const { name, readinessUrl } of commands) {
    while (!(await isResponding(readinessUrl))) {
      const isStopped = await Promise.race([hasExited, sleep(POLL_INTERVAL_MILLISECONDS, false)]);
      if (isStopped) throw new SetupError('The processes stopped before all of them were ready.');
      if (Date.now() > deadline) {
        await group.stop();
        throw new SetupError(`The ${name} process did not respond at ${readinessUrl}.`);
      }
    }
  }
  return group;
}
