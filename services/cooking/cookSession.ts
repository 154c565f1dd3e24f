import type { Transaction } from '../../database';
import { cookEventsTable, cookSessionsTable } from '../../database/cookEvents';
import type { CookSession } from '../../domain/cooking/cookEvent';
import { replaceTimer, type StepTimer } from '../../domain/cooking/timers';
import type { AppServices } from '../appServices';
import { createId } from '../createId';

type Services = Pick<AppServices, 'database' | 'device'>;

/** Continues the current session if its recipe and servings are the same; otherwise abandons it. */
export function startCooking(
  { database, device }: Services,
  { recipe, servings }: Pick<CookSession, 'recipe' | 'servings'>,
): Promise<void> {
  return database.transact(async transaction => {
    const [currentSession] = await cookSessionsTable.getAll(transaction);
    if (currentSession?.recipe.id === recipe.id && currentSession.servings === servings) return;
    await abandonCurrentEvent(transaction);

    const id = createId();
    cookEventsTable.insert(transaction, [
      {
        id,
        recipeId: recipe.id,
        recipeTitle: recipe.title,
        recipeArtwork: recipe.artwork,
        servings,
        startedAt: device.clock.now().toISOString(),
        finishedAt: null,
        status: 'cooking',
        deductions: [],
        estimatedSaving: 0,
      },
    ]);
    cookSessionsTable.insert(transaction, [{ id, recipe, servings, stepIndex: 0, timers: [] }]);
  });
}

export function abandonCooking({ database }: Services): Promise<void> {
  return database.transact(abandonCurrentEvent);
}

export function saveStepIndex(services: Services, stepIndex: number): Promise<void> {
  return updateSession(services, session => ({ ...session, stepIndex }));
}

/** A null `timer` removes the timer of `stepIndex`. */
export function saveTimer(
  services: Services,
  { stepIndex, timer }: { stepIndex: number; timer: StepTimer | null },
): Promise<void> {
  return updateSession(services, session => ({
    ...session,
    timers: replaceTimer(session.timers, stepIndex, timer),
  }));
}

function updateSession(
  { database }: Services,
  update: (session: CookSession) => CookSession,
): Promise<void> {
  return database.transact(async transaction => {
    const sessions = await cookSessionsTable.getAll(transaction);
    cookSessionsTable.update(transaction, sessions.map(update));
  });
}

async function abandonCurrentEvent(transaction: Transaction): Promise<void> {
  const events = await cookEventsTable.getAllBy(transaction, 'status', 'cooking');
  cookEventsTable.update(
    transaction,
    events.map(event => ({ ...event, status: 'abandoned' })),
  );
  cookSessionsTable.clear(transaction);
}
