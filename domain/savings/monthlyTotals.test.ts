import { sumByMonth } from './monthlyTotals';

test('the six months reach back across a new year', () => {
  const { months } = sumByMonth([], '2027-01-31');

  expect(months.map(month => month.firstDay)).toEqual([
    '2026-08-01',
    '2026-09-01',
    '2026-10-01',
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
  ]);
});

test('a value counts for its month on the device', () => {
  const occurredAt = new Date(2026, 11, 31, 23, 59).toISOString();

  expect(
    sumByMonth([{ occurredAt, value: 250 }], '2027-01-10').months.map(month => month.total),
  ).toEqual([0, 0, 0, 0, 250, 0]);
});

test('a value older than the chart counts only for all time', () => {
  const totals = sumByMonth([{ occurredAt: '2026-01-15T12:00:00.000Z', value: 250 }], '2027-01-10');

  expect(totals).toMatchObject({ allTimeTotal: 250, currentMonth: { total: 0 } });
});
