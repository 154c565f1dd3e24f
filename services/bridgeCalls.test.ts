import { readUserData } from '../database/userData';
import { cookSessionsTable } from '../database/cookEvents';
import { seedReview } from '../test-utils/captures';
import { createFakeDevice, TODAY } from '../test-utils/fakeDevice';
import { seedItems } from '../test-utils/items';
import { PILAF } from '../test-utils/recipes';
import { createTestServices } from '../test-utils/testServices';
import { parseItemList } from '../shared/itemList';
import { wipeLocalData } from './account/deleteData';
import { restoreBackup, shareBackup } from './backup/backupActions';
import { addReviewedItems } from './capture/addReviewedItems';
import { setPurchaseDate } from './capture/reviewActions';
import { saveTranscript } from './capture/saveTranscript';
import { installCatalogue } from './catalogue/installCatalogue';
import { startCooking } from './cooking/cookSession';
import { finishCooking, undoCooking } from './cooking/finishCooking';
import { addTypedEntries } from './shopping/listActions';
import { startApp } from './startApp';

const MAX_FIRST_LAUNCH_CALL_COUNT = 20;

/** Stores one item, one review line and one parsed line for each of `rowCount` foods. */
async function seedRows(services, rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ name: `Food ${index}` }));
  const items = await seedItems(services, ...rows);
  const { captureId } = await seedReview(services, rows);
  const transcript = rows.map((_, index) => `${index + 1} g rice`).join('\n');
  const lines = parseItemList(transcript, { today: TODAY });
  return { rows, items, captureId, transcript, lines };
}

async function cookEveryItem(services, { items }) {
  await startCooking(services, { recipe: PILAF, servings: 2 });
  const [session] = await cookSessionsTable.getAll(services.database);
  const amountsByItemId = new Map(items.map(({ id }) => [id, { quantity: 1, unit: 'g' }]));
  return finishCooking(services, { cookEventId: session.id, amountsByItemId });
}

const ACTIONS = {
  'launching the app': ({ device }) => startApp({ deviceServices: device, apiUrl: '' }),
  'adding items': (services, { rows }) => seedItems(services, ...rows),
  'reading a receipt': (services, { rows }) => seedReview(services, rows),
  'reading a typed list': (services, { transcript, lines }) =>
    saveTranscript(services, { transcript, lines }),
  'changing a purchase date': (services, { captureId }) =>
    setPurchaseDate(services, { captureId, purchasedAt: '2026-05-01' }),
  'adding reviewed items': (services, { captureId }) => addReviewedItems(services, captureId),
  'adding shopping entries': (services, { lines }) => addTypedEntries(services, lines),
  'finishing a recipe': cookEveryItem,
  'undoing a finished recipe': async (services, seed) =>
    undoCooking(services, await cookEveryItem(services, seed)),
  'saving a backup': shareBackup,
  'restoring a backup': async services =>
    restoreBackup(services, { data: await readUserData(services.database) }),
  'deleting all data': wipeLocalData,
};

async function countBridgeCalls(action, rowCount) {
  const services = await createTestServices();
  const seed = await seedRows(services, rowCount);
  services.device.sqlite.bridgeCallCount = 0;
  await action(services, seed);
  return services.device.sqlite.bridgeCallCount;
}

test.each(Object.entries(ACTIONS))(
  '%s makes as many bridge calls for 50 rows as for 2',
  async (_name, action) => {
    expect(await countBridgeCalls(action, 50)).toBe(await countBridgeCalls(action, 2));
  },
);

test('the first launch stores the catalogue without a bridge call per recipe', async () => {
  const device = createFakeDevice();

  const { services } = await startApp({ deviceServices: device, apiUrl: '' });
  await installCatalogue(services);

  expect(device.sqlite.bridgeCallCount).toBeLessThanOrEqual(MAX_FIRST_LAUNCH_CALL_COUNT);
});
