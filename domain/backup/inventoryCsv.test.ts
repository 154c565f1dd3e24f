import fc from 'fast-check';
import Papa from 'papaparse';
import { SAMPLE_USER_DATA } from '../../test-utils/sampleHousehold';
import { serializeInventoryCsv } from './inventoryCsv';

const [RICE, CREAM] = SAMPLE_USER_DATA.items;

function exportName(name) {
  const csv = serializeInventoryCsv([{ ...RICE, name }], '.');
  return Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[1][0];
}

test('each item is a row under the column titles', () => {
  expect(Papa.parse(serializeInventoryCsv([RICE], '.'), { header: true }).data).toEqual([
    {
      Name: 'Rice',
      Quantity: '300',
      Unit: 'g',
      Category: 'grain',
      Location: 'pantry',
      Purchased: '2026-05-01',
      'Use by': '2026-10-28',
      'Use by is an estimate': 'yes',
      'Price paid': '2.50',
    },
  ]);
});

test('a decimal comma comes with semicolons between cells', () => {
  expect(serializeInventoryCsv([CREAM], ',')).toContain('"Crème fraîche";"0,25";"l"');
});

test('the file starts with a byte order mark', () => {
  expect(serializeInventoryCsv([], '.')).toMatch(/^\uFEFF"Name"/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tTea', ' =1+1', '＝1+1', '=1\n+1'])(
  '%j is exported as text',
  name => {
    expect(exportName(name)).toBe(`'${name}`);
  },
);

test('any name stays whole in its cell', () => {
  fc.assert(
    fc.property(fc.string(), name => {
      expect([name, `'${name}`]).toContain(exportName(name));
    }),
  );
});
