import fc from 'fast-check';
import { openDatabase } from '../../database';
import { readUserData, replaceUserData } from '../../database/userData';
import { SAMPLE_USER_DATA } from '../../test-utils/sampleHousehold';
import { TestSqlite } from '../../test-utils/testSqlite';
import { BACKUP_VERSION, serializeBackup } from './backup';
import { parseBackup } from './parseBackup';

const BACKUP = { createdAt: '2026-05-12T18:00:00.000Z', data: SAMPLE_USER_DATA };
const TEXT = serializeBackup(BACKUP);

function replaceValue(path, value) {
  const json = JSON.parse(TEXT);
  path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
  return JSON.stringify(json);
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['unchanged', TEXT],
  ['with CRLF line ends', TEXT.replace(/\n/g, '\r\n')],
  ['with CR line ends', TEXT.replace(/\n/g, '\r')],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['minified and unescaped', JSON.stringify(JSON.parse(TEXT))],
  ['with tabs and reordered keys', JSON.stringify(JSON.parse(TEXT), reverseKeys, '\t')],
  ['with local times', TEXT.replaceAll('T17:30:00.000Z', ' 23:00:00+05:30')],
  ['read as Latin-1', Buffer.from(TEXT).toString('latin1')],
])('a backup parses the same %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ status: 'valid', backup: BACKUP });
});

test.each(['', 'Name,Quantity', '{"name":"another app"}', 'null', '[]'])('%j is foreign', text => {
  expect(parseBackup(text)).toEqual({ status: 'foreign' });
});

test('a later version is newer, whatever it holds', () => {
  const text = JSON.stringify({ format: 'stillgood-backup', version: BACKUP_VERSION + 1 });

  expect(parseBackup(text)).toEqual({ status: 'newer' });
});

test('a truncated backup is damaged', () => {
  expect(parseBackup(TEXT.slice(0, -40))).toEqual({ status: 'damaged', section: null });
});

test.each([
  ['items.0.quantity', 0],
  ['items.0.quantity', 100_000],
  ['items.0.pricePaid', -1],
  ['items.0.name', ' '],
  ['items.0.useBy', '2026-02-30'],
  ['items.1.id', 'rice'],
  ['preferences.allergens.0', 'peanuts'],
  ['preferences.householdSize', 13],
  ['ownRecipes.0.sourceId', 'stillgood'],
  ['ownRecipes.0.sourceUrl', 'file:///recipe.html'],
  ['cookEvents.0.status', 'cooking'],
  ['reminders.hour', 24],
  ['favourites', undefined],
])('%s = %j damages its section', (pathText, value) => {
  const path = pathText.split('.');

  expect(parseBackup(replaceValue(['data', ...path], value))).toEqual({
    status: 'damaged',
    section: path[0],
  });
});

test('any name survives a round trip', () => {
  const names = fc.string({ unit: 'binary', maxLength: 60 }).filter(name => name.trim() !== '');
  fc.assert(
    fc.property(names, name => {
      const data = { ...SAMPLE_USER_DATA, items: [{ ...SAMPLE_USER_DATA.items[0], name }] };
      expect(parseBackup(serializeBackup({ ...BACKUP, data })).backup.data).toEqual(data);
    }),
  );
});

test('no text is mistaken for a backup', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text => {
      expect(parseBackup(text)).toEqual({ status: 'foreign' });
    }),
  );
});

test('deeply nested JSON is refused', () => {
  expect(parseBackup('['.repeat(1_000_000))).toEqual({ status: 'foreign' });
});

test('a corrupted backup is refused, or else can be stored and backed up again', async () => {
  const database = await openDatabase(new TestSqlite());
  const splicedText = fc
    .tuple(fc.nat(TEXT.length), fc.nat(8), fc.string({ maxLength: 3 }))
    .map(
      ([index, length, insertion]) => TEXT.slice(0, index) + insertion + TEXT.slice(index + length),
    );
  const replacedValue = fc
    .tuple(
      fc.constantFrom(...listPaths(JSON.parse(TEXT))),
      fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.double(), fc.integer(), fc.string()),
    )
    .map(([path, value]) => replaceValue(path, value));

  await fc.assert(
    fc.asyncProperty(fc.oneof(splicedText, replacedValue), async text => {
      const { backup } = parseBackup(text);
      if (!backup) return true;
      await database.transact(transaction => replaceUserData(transaction, backup.data));
      const data = await readUserData(database);
      return parseBackup(serializeBackup({ ...backup, data })).status === 'valid';
    }),
    { numRuns: 1000 },
  );
});
