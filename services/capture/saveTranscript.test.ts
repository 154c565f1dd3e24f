import { reviewLinesTable } from '../../database/reviewLines';
import { createTranscriptSchema, MAX_TRANSCRIPT_LENGTH } from '../../domain/capture/transcript';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { TODAY } from '../../test-utils/fakeDevice';
import { buildDraft } from '../../test-utils/items';
import { createTestServices } from '../../test-utils/testServices';
import { saveLine } from './reviewActions';
import { saveTranscript } from './saveTranscript';

const schema = createTranscriptSchema({ today: TODAY });

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function saveText(text, captureId) {
  return saveTranscript(services, { ...schema.parse({ text }), captureId });
}

async function getDrafts() {
  return (await reviewLinesTable.getAll(services.database)).map(line => line.draft);
}

test('edited text replaces the lines whose words changed', async () => {
  const captureId = await saveText('6 eggs, 1 l milk');

  await saveText('6 eggs, 2 l milk', captureId);

  expect(await getDrafts()).toMatchObject([{ name: 'Eggs' }, { name: 'Milk', quantity: 2 }]);
});

test('a line whose words did not change keeps its edit', async () => {
  const captureId = await saveText('6 eggs, 1 l milk');
  const [eggs] = await reviewLinesTable.getAll(services.database);
  const draft = { ...eggs.draft, pricePaid: 199 };
  await saveLine(services, { captureId, lineId: eggs.id, draft });

  await saveText('6 eggs, 2 l milk', captureId);

  expect((await getDrafts())[0].pricePaid).toBe(199);
});

test('a line added by hand outlives an edit of the text', async () => {
  const captureId = await saveText('6 eggs');
  await saveLine(services, { captureId, draft: buildDraft() });

  await saveText('1 l milk', captureId);

  expect(await getDrafts()).toMatchObject([{ name: 'Milk' }, { name: 'Rice' }]);
});

test('a failure of any statement keeps the earlier text and lines', async () => {
  const captureId = await saveText('6 eggs');

  await expectAtomic(services.device.sqlite, () => saveText('1 l milk, rice', captureId));
});

test.each([
  ['blank', ' \n ', /at least one item/],
  ['itemless', '- , -', /no items/],
  ['overlong', 'x'.repeat(MAX_TRANSCRIPT_LENGTH + 1), /too long/],
])('%s text is refused with its cause', (_kind, text, message) => {
  expect(schema.safeParse({ text }).error.issues[0].message).toMatch(message);
});
