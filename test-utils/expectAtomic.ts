import type { TestSqlite } from './testSqlite';

/**
 * Fails each write statement of `action` in turn and expects the data to stay as it was, until
 * a run succeeds and changes it.
 */
export async function expectAtomic(sqlite: TestSqlite, action: () => Promise<unknown>) {
  const dataBefore = sqlite.dump();
  for (let statementIndex = 0; ; statementIndex++) {
    sqlite.failWriteAfter(statementIndex);
    try {
      await action();
      break;
    } catch (error) {
      expect(String(error)).toContain('disk is full');
      expect(sqlite.dump()).toEqual(dataBefore);
    }
  }
  sqlite.failWriteAfter(Infinity);
  expect(sqlite.dump()).not.toEqual(dataBefore);
}
