import getPort from 'get-port';
import { SetupError } from './SetupError';

const MAX_PORT = 65_535;

/** Returns the port that the environment variable `variableName` sets, once it is known to be free. */
export async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const setting = process.env[variableName] ?? defaultPort;
  const port = Number(setting);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, not "${setting}".`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}
