import { findUnstyledClasses, listClassLists } from './classNames';
import { parseSourceFile } from './sourceFile';

const checkCode = code =>
  findUnstyledClasses(
    listClassLists(parseSourceFile('Example.tsx', code)),
    new Set(['flex', 'p-4', 'bg-surface']),
  );

test.each([
  '<View className="p-4 grid" />',
  '<ScrollView contentContainerClassName="grid" />',
  '<View className={isWide ? "grid" : "p-4"} />',
  'clsx("p-4", isWide && "grid")',
  'const VARIANTS = { wide: "bg-surface grid" }',
])('reports the unstyled class in %s', code => {
  expect(checkCode(code)).toEqual(['Example.tsx:1: class "grid" compiles to no native style']);
});

test.each([
  '<View className="group p-4" />',
  '<View className={clsx(size === "large" && "p-4", VARIANTS["wide"])} />',
  '<Text accessibilityLabel="flex the dough" />',
])('accepts %s', code => {
  expect(checkCode(code)).toEqual([]);
});
