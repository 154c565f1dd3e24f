import { defineConfig } from 'vitest/config';

const PROCESS_SPECS = 'test/process/*.spec.ts';

export default defineConfig({
  test: {
    env: {
      ORT_DISABLE_TELEMETRY: '1',
      // Lets worker processes, which Vitest does not transform, load TypeScript.
      NODE_OPTIONS: '--import tsx/esm',
    },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['src/**/*.{spec,test}.ts', 'test/**/*.spec.ts'],
          exclude: [PROCESS_SPECS],
        },
      },
      {
        extends: true,
        test: {
          name: 'build',
          include: [PROCESS_SPECS],
          globalSetup: 'test/support/build-server.ts',
        },
      },
    ],
  },
});
