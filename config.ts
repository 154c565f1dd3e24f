import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Babel replaces `process.env.STILLGOOD_API_URL` with its value at bundle time. */
declare const process: { env: { STILLGOOD_API_URL?: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEVELOPMENT_API_PORT = 3000;

function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { scriptURL } = sourceCode.getConstants();
  return /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}

/**
 * Returns the API's base URL, without a trailing slash. Only a development build can lack the
 * setting, since metro.config.js rejects such a release; it uses the computer that runs Metro.
 */
export function getApiUrl(configuredUrl = process.env.STILLGOOD_API_URL): string {
  return configuredUrl
    ? configuredUrl.replace(/\/+$/, '')
    : `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
}
