import { buildDraft } from '../../test-utils/items';
import { applyItemDraft, createItem } from './item';

const NOW = '2026-05-13T12:00:00.000Z';
const halfUsedRice = {
  ...createItem(buildDraft({ quantity: 1000 }), 'id', 'manual', NOW),
  quantity: 500,
};

test('an item keeps its name as typed and is normalized on write', () => {
  const [courgette, zucchini] = ['Courgette', 'zucchini'].map(name =>
    createItem(buildDraft({ name }), 'id', 'manual', NOW),
  );

  expect(courgette).toMatchObject({ name: 'Courgette', normalizedName: zucchini.normalizedName });
});

test.each([
  ['below the initial quantity keeps it', { quantity: 300 }, 1000],
  ['above the initial quantity raises it', { quantity: 1200 }, 1200],
  ['to another unit converts it', { quantity: 0.5, unit: 'kg' }, 1],
  ['to another unit kind keeps the share that is left', { quantity: 2, unit: 'cup' }, 4],
])('an edit %s', (_description, changes, expected) => {
  expect(applyItemDraft(halfUsedRice, buildDraft(changes), NOW).initialQuantity).toBe(expected);
});
