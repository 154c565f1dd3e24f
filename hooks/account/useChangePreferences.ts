import { preferencesSetting } from '../../database/settings';
import type { Preferences } from '../../domain/preferences';
import { useAction } from '../useAction';

type GetChanges = (stored: Preferences) => Partial<Preferences>;

/** Saves at once. The changes derive from the stored value, so two quick taps both count. */
export function useChangePreferences(): (getChanges: GetChanges) => void {
  return useAction(({ database }, getChanges: GetChanges) =>
    database.transact(async transaction => {
      const stored = await preferencesSetting.get(transaction);
      preferencesSetting.set(transaction, { ...stored, ...getChanges(stored) });
    }),
  ).run;
}
