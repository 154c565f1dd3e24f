import {
  assertServerPackagesInstalled,
  createInboxCommand,
  createMetroCommand,
  createPreviewCommand,
  createServerCommand,
  getLocalUrl,
} from './commands';
import { createDatabaseIfAbsent, getDatabaseUrl } from './database';
import { resolvePort } from './ports';
import { startProcesses } from './processes';
import { SetupError } from './SetupError';

async function runDevelopmentStack(): Promise<void> {
  assertServerPackagesInstalled();
  const ports = {
    server: await resolvePort('PORT', 3000),
    metro: await resolvePort('METRO_PORT', 8081),
    preview: await resolvePort('PREVIEW_PORT', 5173),
    inbox: await resolvePort('INBOX_PORT', 1080),
    smtp: await resolvePort('SMTP_PORT', 1025),
  };
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);

  const processes = await startProcesses([
    createInboxCommand(ports),
    createServerCommand('npm run dev --silent --prefix server', ports, databaseUrl),
    createPreviewCommand('vite', ports),
    createMetroCommand(ports.metro),
  ]);
  console.log(`
Stillgood is running. Press Ctrl-C to stop everything.

  Browser preview  ${getLocalUrl(ports.preview)}
  Mail inbox       ${getLocalUrl(ports.inbox)}
  API server       ${getLocalUrl(ports.server)}
  Metro            ${getLocalUrl(ports.metro)}  (npm run ios, npm run android)
`);
  process.exitCode = (await processes.exited) ? 0 : 1;
}

runDevelopmentStack().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
