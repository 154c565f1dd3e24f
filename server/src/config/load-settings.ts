import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { DEVELOPMENT_DATABASE_URL, Settings } from './settings.js';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

/** Throws one error that lists every invalid variable. The message contains no values. */
export function loadSettings(environment: NodeJS.ProcessEnv): Settings {
  const defaults =
    environment.NODE_ENV === 'development' ? { DATABASE_URL: DEVELOPMENT_DATABASE_URL } : {};
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const settings = plainToInstance(Settings, { ...defaults, ...variables });

  const problems = validateSync(settings, { stopAtFirstError: true }).flatMap(error =>
    Object.values(error.constraints ?? {}),
  );
  if (Boolean(settings.TLS_CERT_FILE) !== Boolean(settings.TLS_KEY_FILE)) {
    problems.push('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  if (settings.isTlsRequired) problems.push(...findProductionProblems(settings));

  if (problems.length > 0) throw new Error(`Invalid settings: ${problems.join('; ')}`);
  return settings;
}

function findProductionProblems(settings: Settings): string[] {
  const problems = [];
  if (!settings.TLS_CERT_FILE && settings.TLS_PROXY_HOPS === 0) {
    problems.push(
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY_HOPS behind a TLS proxy',
    );
  }
  if (!isStrongSecret(settings.AUTH_SECRET)) {
    problems.push(`AUTH_SECRET must have at least ${MIN_SECRET_LENGTH} random characters`);
  }
  if (!isEncryptedSmtpUrl(settings.SMTP_URL)) {
    problems.push(
      'SMTP_URL must use smtps://, or smtp:// with ?requireTLS=true, and have no other parameter',
    );
  }
  return problems;
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS
  );
}

// Nodemailer reads any option from the query, including those that disable certificate checks.
function isEncryptedSmtpUrl(smtpUrl: string): boolean {
  if (!URL.canParse(smtpUrl)) return false;
  const { protocol, search } = new URL(smtpUrl);
  return search === '?requireTLS=true' || (protocol === 'smtps:' && search === '');
}
