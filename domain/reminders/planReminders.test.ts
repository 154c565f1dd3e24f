import fc from 'fast-check';
import { addDays } from '../../shared/dates';
import { buildStock, MATCH_DATE } from '../../test-utils/matching';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';

const buildItem = (name, daysLeft) => buildStock(name, 1, 'pcs', { daysLeft });

test('an item is named on its use-by date and the three days before', () => {
  const reminders = planReminders([buildItem('Milk', 10)], MATCH_DATE);

  expect(reminders.map(({ date, foods }) => [date, foods[0].daysLeft])).toEqual([
    [addDays(MATCH_DATE, 7), 3],
    [addDays(MATCH_DATE, 8), 2],
    [addDays(MATCH_DATE, 9), 1],
    [addDays(MATCH_DATE, 10), 0],
  ]);
});

test('expired items get no reminder', () => {
  expect(planReminders([buildItem('Milk', -1), buildItem('Ham', -90)], MATCH_DATE)).toEqual([]);
});

test('each food is named once, most urgent first', () => {
  const items = [buildItem('Milk', 3), buildItem('Spinach', 2), buildItem('spinach', 1)];

  const [{ foods }] = planReminders(items, MATCH_DATE);

  expect(foods.map(({ name, daysLeft }) => [name, daysLeft])).toEqual([
    ['spinach', 1],
    ['Milk', 3],
  ]);
});

test('an item with no use-by date has its category’s estimate', () => {
  const item = buildStock('Beef', 1, 'kg', {
    useBy: null,
    category: 'meat',
    purchasedAt: MATCH_DATE,
  });

  expect(planReminders([item], MATCH_DATE)[0].foods).toEqual([
    { name: 'Beef', daysLeft: 2, isEstimate: true },
  ]);
});

test('dates ascend, never repeat, and stay within the limit', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 200 }), { size: 'large' }), dayCounts => {
      const items = dayCounts.map(daysLeft => buildItem('Milk', daysLeft));

      const dates = planReminders(items, MATCH_DATE).map(({ date }) => date);

      expect(dates).toEqual([...new Set(dates)].sort().slice(0, MAX_REMINDER_COUNT));
    }),
  );
});
