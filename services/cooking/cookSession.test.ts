import { cookEventsTable, cookSessionsTable } from '../../database/cookEvents';
import { PILAF } from '../../test-utils/recipes';
import { createTestServices } from '../../test-utils/testServices';
import { saveStepIndex, startCooking } from './cookSession';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await startCooking(services, { recipe: PILAF, servings: 2 });
  await saveStepIndex(services, 1);
});

test('starting the same recipe again keeps its progress', async () => {
  await startCooking(services, { recipe: PILAF, servings: 2 });
  expect(await cookSessionsTable.getAll(services.database)).toMatchObject([{ stepIndex: 1 }]);
});

test('starting another recipe abandons the first', async () => {
  await startCooking(services, { recipe: { ...PILAF, id: 'other' }, servings: 2 });
  expect(await cookEventsTable.getAll(services.database)).toMatchObject([
    { recipeId: 'pilaf', status: 'abandoned' },
    { recipeId: 'other', status: 'cooking' },
  ]);
});
