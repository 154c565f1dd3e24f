import { buildStock } from '../../test-utils/matching';
import { createRemoval } from '../inventory/removal';
import { summarizeWaste } from './waste';

function buildRemoval(name, fields = {}, outcome = 'thrown_away') {
  return createRemoval(
    buildStock(name, 100, 'g', fields),
    'id',
    outcome,
    '2026-05-10T12:00:00.000Z',
  );
}

test('the value thrown away is the share of the price that was left', () => {
  const removal = buildRemoval('Spinach', {
    initialQuantity: 400,
    pricePaid: 200,
    countedValue: 150,
  });

  expect(summarizeWaste([removal], '2026-05-13').currentMonth.total).toBe(50);
});

test('food that was used up is not waste', () => {
  expect(summarizeWaste([buildRemoval('Spinach', {}, 'used_up')], '2026-05-13')).toBeNull();
});

test('the food thrown away most often leads, counted across its names', () => {
  const removals = [
    buildRemoval('Steak', { pricePaid: 900 }),
    buildRemoval('Courgette'),
    buildRemoval('Zucchini'),
  ];

  expect(summarizeWaste(removals, '2026-05-13').frequentFoods).toMatchObject([
    { name: 'Zucchini', count: 2 },
    { name: 'Steak', count: 1 },
  ]);
});
