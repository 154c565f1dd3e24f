import { execSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import getPort from 'get-port';
import {
  assertServerPackagesInstalled,
  createInboxCommand,
  createPreviewCommand,
  createServerCommand,
  getLocalUrl,
  PROJECT_DIRECTORY,
  VITE_OPTIONS,
} from '../../dev/launcher/commands';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/launcher/database';
import { startProcesses } from '../../dev/launcher/processes';

/** Every test signs in from one address, which the default limit would block. */
const TEST_SERVER_SETTINGS = { SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR: 100_000, LOG_LEVEL: 'warn' };

/** Starts production builds of the server and the preview. Returns the teardown function. */
async function startTestStack(): Promise<() => Promise<void>> {
  assertServerPackagesInstalled();
  const databaseName = `stillgood_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl);

  try {
    const buildOptions = { cwd: PROJECT_DIRECTORY, stdio: 'inherit' } as const;
    execSync('npm run build --silent --prefix server', buildOptions);
    execSync(`npx vite build ${VITE_OPTIONS}`, buildOptions);

    const ports = {
      server: await getPort(),
      smtp: await getPort(),
      inbox: await getPort(),
      preview: await getPort(),
    };
    const server = createServerCommand('npm start --silent --prefix server', ports, databaseUrl);
    const processes = await startProcesses([
      createInboxCommand(ports),
      { ...server, env: { ...server.env, ...TEST_SERVER_SETTINGS } },
      createPreviewCommand('vite preview', ports),
    ]);
    process.env.PREVIEW_URL = getLocalUrl(ports.preview);

    return async () => {
      await processes.stop();
      await dropDatabase(databaseUrl);
    };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}

export default async function setUpStack(): Promise<(() => Promise<void>) | undefined> {
  return process.env.PREVIEW_URL ? undefined : startTestStack();
}
