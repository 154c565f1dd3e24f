const DEVELOPMENT_MODULE_PATTERN =
  /^(benchmarks|dev|e2e|scripts|server|test-utils)\/|^(?!node_modules\/).*\.test\.[jt]sx?$/;

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `${modulePath}: development code is in a release bundle`);
}
