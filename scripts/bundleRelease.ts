import { readFileSync } from 'node:fs';
import { buildBundle, EXAMPLE_API_URL, type Bundle } from './release/buildBundle';
import { findUnstyledClasses, listClassLists } from './release/classNames';
import { findDevelopmentModules } from './release/developmentModules';
import { findMissingHermesApis } from './release/hermesApis';
import { compileStyledClasses } from './release/nativeStyles';
import { parseSourceFile } from './release/sourceFile';
import { runScript } from './runScript';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function formatSummary(bundle: Bundle): string {
  return (
    `${bundle.platform}: ${bundle.modulePaths.length} modules, ` +
    `${formatMegabytes(bundle.javaScriptByteCount)} of JavaScript, ` +
    `${formatMegabytes(bundle.bytecodeByteCount)} of Hermes bytecode`
  );
}

async function findProblems({ platform, modulePaths }: Bundle): Promise<string[]> {
  const sourceFiles = modulePaths
    .filter(modulePath => /\.[jt]sx?$/.test(modulePath) && !modulePath.includes('node_modules/'))
    .map(modulePath => parseSourceFile(modulePath, readFileSync(modulePath, 'utf8')));
  const styledClasses = await compileStyledClasses(platform);
  return [
    ...findDevelopmentModules(modulePaths),
    ...sourceFiles.flatMap(findMissingHermesApis),
    ...findUnstyledClasses(sourceFiles.flatMap(listClassLists), styledClasses),
  ];
}

runScript(async () => {
  for (const platform of ['android', 'ios'] as const) {
    const bundle = buildBundle(platform, process.env.STILLGOOD_API_URL ?? EXAMPLE_API_URL);
    console.log(formatSummary(bundle));
    const problems = await findProblems(bundle);
    if (problems.length > 0) {
      throw new Error(`The ${platform} bundle failed its checks:\n${problems.join('\n')}`);
    }
  }
});
