import { useSuspenseQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { displaySetting, preferencesSetting, type Setting } from '../database/settings';
import { createSettingQuery } from '../services/queries';
import { useAction } from './useAction';

/** Suspends until the first read ends, so that no screen acts on a default the user has changed. */
export function useSetting<Value extends object>(setting: Setting<Value>): Value {
  return useSuspenseQuery(createSettingQuery(useServices(), setting)).data;
}

/** Returns an action that merges changes into the stored value of `setting`. */
export function useUpdateSetting<Value extends object>(
  setting: Setting<Value>,
  onSuccess?: () => void,
) {
  return useAction(
    ({ database }, changes: Partial<Value>) =>
      database.transact(async transaction => {
        setting.set(transaction, { ...(await setting.get(transaction)), ...changes });
      }),
    { onSuccess },
  );
}

export function usePreferences() {
  return useSetting(preferencesSetting);
}

export function useDisplaySettings() {
  return useSetting(displaySetting);
}
