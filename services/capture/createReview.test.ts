import { capturesTable } from '../../database/captures';
import { reviewLinesTable } from '../../database/reviewLines';
import { buildParsedLine, seedReview } from '../../test-utils/captures';
import { createTestServices } from '../../test-utils/testServices';
import { addReviewedItems } from './addReviewedItems';
import { createShoppingReview } from './createReview';
import { saveLine, setLineInclusion } from './reviewActions';

const UNKNOWN_PACK = {
  rawText: 'HNY CRN MX',
  name: 'Hny crn mx',
  quantity: 1,
  unit: 'pcs',
  isPackCount: true,
  confidence: 0.4,
};

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function correctAndAdd(parsedLine, changes) {
  const { captureId, lines } = await seedReview(services, [parsedLine]);
  const draft = { ...lines[0].draft, ...changes };
  await saveLine(services, { captureId, lineId: lines[0].id, draft });
  await addReviewedItems(services, captureId);
}

async function scanLine(parsedLine) {
  return (await seedReview(services, [parsedLine])).lines[0];
}

test('corrected text arrives corrected and checked, whatever its spacing', async () => {
  await correctAndAdd(UNKNOWN_PACK, { name: 'Cornflakes', category: 'grain' });

  expect(await scanLine({ ...UNKNOWN_PACK, rawText: 'Hny CRNMX' })).toMatchObject({
    isIncluded: true,
    draft: { name: 'Cornflakes', category: 'grain' },
  });
});

test('a corrected pack size applies to any number of packs', async () => {
  await correctAndAdd(UNKNOWN_PACK, { quantity: 375, unit: 'g' });

  const line = await scanLine({ ...UNKNOWN_PACK, quantity: 2 });

  expect(line.draft).toMatchObject({ quantity: 750, unit: 'g' });
});

test('a corrected weight does not replace the weight of another purchase', async () => {
  await correctAndAdd({ rawText: 'BANANAS', quantity: 953 }, { quantity: 900 });

  expect((await scanLine({ rawText: 'BANANAS', quantity: 610 })).draft.quantity).toBe(610);
});

test('a price is not learned', async () => {
  await correctAndAdd({}, { pricePaid: 199 });

  expect((await scanLine({ price: 2.75 })).draft.pricePaid).toBe(275);
});

test('freezing fresh food once is not learned', async () => {
  await correctAndAdd({ name: 'Chicken breast' }, { location: 'freezer' });

  expect((await scanLine({ name: 'Chicken breast' })).draft.location).toBe('fridge');
});

test('a doubtful line that was checked and unchecked again is not learned', async () => {
  const { captureId, lines } = await seedReview(services, [UNKNOWN_PACK, {}]);
  await setLineInclusion(services, { lineId: lines[0].id, isIncluded: true });
  await setLineInclusion(services, { lineId: lines[0].id, isIncluded: false });
  await addReviewedItems(services, captureId);

  expect((await scanLine(UNKNOWN_PACK)).isIncluded).toBe(false);
});

test('two corrections of the same text on one receipt are both added', async () => {
  const { captureId, lines } = await seedReview(services, [UNKNOWN_PACK, UNKNOWN_PACK]);
  for (const line of lines) await setLineInclusion(services, { lineId: line.id, isIncluded: true });

  expect(await addReviewedItems(services, captureId)).toHaveLength(2);
});

test('a new shopping review replaces an unfinished one', async () => {
  await createShoppingReview(services, [{ ...buildParsedLine(), shoppingEntryId: 'first' }]);

  await createShoppingReview(services, [{ ...buildParsedLine(), shoppingEntryId: 'second' }]);

  expect(await capturesTable.getAll(services.database)).toHaveLength(1);
  expect(await reviewLinesTable.getAll(services.database)).toMatchObject([
    { shoppingEntryId: 'second' },
  ]);
});
