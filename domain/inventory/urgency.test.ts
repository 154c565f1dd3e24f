import { buildDraft } from '../../test-utils/items';
import { getUrgency } from './urgency';

test.each([
  ['2026-05-06', 'fresh'],
  ['2026-05-07', 'soon'],
  ['2026-05-10', 'soon'],
  ['2026-05-11', 'expired'],
])('on %s an item to use by 10 May is %s', (today, expected) => {
  expect(getUrgency(buildDraft({ useBy: '2026-05-10' }), today).level).toBe(expected);
});

test('the category default counts from the purchase date, as an estimate', () => {
  const item = buildDraft({ category: 'produce', purchasedAt: '2026-03-01' });

  expect(getUrgency(item, '2026-03-04')).toMatchObject({ daysLeft: 2, isEstimate: true });
});

test.each([
  ['dairy', 'fridge', 7],
  ['meat', 'fridge', 2],
  ['fish', 'fridge', 2],
  ['canned', 'pantry', 180],
  ['meat', 'freezer', 90],
])('%s in the %s keeps %d days by default', (category, location, expected) => {
  const item = buildDraft({ category, location, purchasedAt: '2026-03-01' });

  expect(getUrgency(item, '2026-03-01').daysLeft).toBe(expected);
});
