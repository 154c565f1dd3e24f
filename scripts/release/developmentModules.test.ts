import { findDevelopmentModules } from './developmentModules';

test.each(['dev/main.tsx', 'e2e/support/app.ts', 'test-utils/render.tsx', 'domain/money.test.ts'])(
  'reports %s',
  modulePath => {
    expect(findDevelopmentModules([modulePath])).toEqual([expect.stringContaining(modulePath)]);
  },
);

test("accepts app code and a package's own dev directory", () => {
  expect(findDevelopmentModules(['App.tsx', 'node_modules/library/dev/index.js'])).toEqual([]);
});
