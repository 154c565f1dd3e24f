import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

export type PlatformName = 'android' | 'ios';

export interface Bundle {
  platform: PlatformName;
  javaScriptByteCount: number;
  bytecodeByteCount: number;
  /** Every module in the bundle, relative to the project root. */
  modulePaths: string[];
}

/** For bundles that are only inspected: Gradle and Xcode build the ones that ship. */
export const EXAMPLE_API_URL = 'https://api.stillgood.example';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform: PlatformName, bundlePath: string, apiUrl: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, STILLGOOD_API_URL: apiUrl } },
  );
}

function runHermes(bundlePath: string, bytecodePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (compiler === undefined) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}".`);
  }
  // `-w` hides the warnings about globals that React Native defines at run time.
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${compiler}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

export function buildBundle(platform: PlatformName, apiUrl: string): Bundle {
  const outputDirectory = `dist/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runMetro(platform, bundlePath, apiUrl);
  runHermes(bundlePath, bytecodePath);
  return {
    platform,
    javaScriptByteCount: statSync(bundlePath).size,
    bytecodeByteCount: statSync(bytecodePath).size,
    modulePaths: readModulePaths(`${bundlePath}.map`),
  };
}
