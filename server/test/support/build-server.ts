import { execSync } from 'node:child_process';

/** Vitest's global setup for the specs that run the compiled server. */
export function setup(): void {
  execSync('npm run build -- --noCheck');
}
