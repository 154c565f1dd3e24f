import { parseItemList } from './index.ts';

test('two pints of milk are imperial pints in Britain', () => {
  const lines = parseItemList('two pints of milk', { today: '2026-05-13', region: 'GB' });

  expect(lines).toMatchObject([{ name: 'Milk', quantity: 1136.522, unit: 'ml' }]);
});
