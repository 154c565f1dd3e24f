import { shareUnchangedRows } from './shareUnchangedRows';

const RICE = { id: 'rice', amounts: [500] };
const MILK = { id: 'milk', amounts: [1] };

test('an unchanged table keeps its array', () => {
  const previousRows = [RICE, MILK];
  expect(shareUnchangedRows(previousRows, [{ ...RICE }, { ...MILK }])).toBe(previousRows);
});

test('a row keeps its object when an earlier row is deleted', () => {
  const [row] = shareUnchangedRows([RICE, MILK], [{ id: 'milk', amounts: [1] }]);
  expect(row).toBe(MILK);
});

test.each([
  ['a changed row', [{ id: 'rice', amounts: [100] }, MILK]],
  ['a changed order', [MILK, RICE]],
  ['a deleted last row', [RICE]],
])('%s is returned', (_description, nextRows) => {
  expect(shareUnchangedRows([RICE, MILK], nextRows)).toEqual(nextRows);
});
