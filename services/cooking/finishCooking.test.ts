import { cookEventsTable, cookSessionsTable } from '../../database/cookEvents';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { buildDraft, seedItems } from '../../test-utils/items';
import { PILAF } from '../../test-utils/recipes';
import { createTestServices } from '../../test-utils/testServices';
import { updateItem } from '../inventory/itemActions';
import { abandonCooking, startCooking } from './cookSession';
import { finishCooking, undoCooking } from './finishCooking';

let services;
let items;
let input;

const getItems = () => inventoryItemsTable.getAll(services.database);
const getEvents = () => cookEventsTable.getAll(services.database);

beforeEach(async () => {
  services = await createTestServices();
  items = await seedItems(
    services,
    { name: 'Rice', quantity: 500, pricePaid: 250 },
    { name: 'Spinach', quantity: 200, pricePaid: 100 },
  );
  await startCooking(services, { recipe: PILAF, servings: 4 });
  const [session] = await cookSessionsTable.getAll(services.database);
  input = {
    cookEventId: session.id,
    amountsByItemId: new Map([
      [items[0].id, { quantity: 400, unit: 'g' }],
      [items[1].id, { quantity: 200, unit: 'g' }],
    ]),
  };
});

describe('finishing', () => {
  test('lowers one item and deletes the one that is used up', async () => {
    await finishCooking(services, input);
    expect(await getItems()).toMatchObject([{ name: 'Rice', quantity: 100, countedValue: 200 }]);
  });

  test('records the event with its own titles, names and saving', async () => {
    await finishCooking(services, input);
    expect(await getEvents()).toMatchObject([
      {
        status: 'finished',
        recipeTitle: 'Pilaf',
        estimatedSaving: 300,
        deductions: [
          { itemName: 'Rice', amount: 400, unit: 'g', value: 200 },
          { itemName: 'Spinach', amount: 200, unit: 'g', value: 100 },
        ],
      },
    ]);
  });

  test('twice at once deducts once', async () => {
    await Promise.all([finishCooking(services, input), finishCooking(services, input)]);
    expect(await getItems()).toMatchObject([{ quantity: 100 }]);
  });

  test('reads the stock again', async () => {
    await updateItem(services, { itemId: items[0].id, draft: buildDraft({ quantity: 450 }) });
    await finishCooking(services, input);
    expect(await getItems()).toMatchObject([{ quantity: 50 }]);
  });

  test('an abandoned event deducts nothing', async () => {
    await abandonCooking(services);
    await finishCooking(services, input);
    expect(await getItems()).toEqual(items);
  });

  test('is atomic', async () => {
    await expectAtomic(services.device.sqlite, () => finishCooking(services, input));
  });
});

describe('undoing', () => {
  let finished;

  beforeEach(async () => {
    finished = await finishCooking(services, input);
  });

  test('restores the stock', async () => {
    await undoCooking(services, finished);
    expect(await getItems()).toEqual(items);
  });

  test('removes the event and its saving', async () => {
    await undoCooking(services, finished);
    expect(await getEvents()).toEqual([]);
  });

  test('twice restores once', async () => {
    await undoCooking(services, finished);
    await undoCooking(services, finished);
    expect(await getItems()).toEqual(items);
  });

  test('is atomic', async () => {
    await expectAtomic(services.device.sqlite, () => undoCooking(services, finished));
  });
});
