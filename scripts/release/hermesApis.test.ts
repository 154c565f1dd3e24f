import { findMissingHermesApis } from './hermesApis';
import { parseSourceFile } from './sourceFile';

const checkCode = code => findMissingHermesApis(parseSourceFile('example.ts', code));

test.each([
  'items.toSorted()',
  'items?.toSorted()',
  'Object.groupBy(items, getKey)',
  'structuredClone(item)',
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.PluralRules()',
])('reports %s', code => {
  expect(checkCode(code)).toHaveLength(1);
});

test.each([
  '[...items].sort()',
  'new Intl.NumberFormat()',
  'let options: Intl.DateTimeFormatOptions',
  '// toSorted is unavailable',
  'const text = "structuredClone(item)"',
])('accepts %s', code => {
  expect(checkCode(code)).toEqual([]);
});

test('names the file, line and API', () => {
  expect(checkCode('\nitems.toSorted()')).toEqual(['example.ts:2: Hermes lacks `items.toSorted`']);
});
