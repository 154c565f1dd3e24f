import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { AppServices } from '../../services/appServices';
import {
  addPlanEntries,
  addRecipeEntries,
  addTypedEntries,
  removeEntries,
  reviewEntries,
  toggleTick,
} from '../../services/shopping/listActions';
import { capitalize } from '../../shared/capitalize';
import { formatCount } from '../../utils/text';
import { useUndoableAction } from '../useUndoableAction';
import { useAction } from '../useAction';

export function useAddTypedEntries(onAdded: () => void) {
  return useAction(addTypedEntries, { isExclusive: true, onSuccess: onAdded });
}

export function useAddPlanEntries() {
  return useUndoableAction(addPlanEntries, () => 'The list has what the plan needs');
}

/** `onAdded` gets the number of entries that were added or changed. */
export function useAddRecipeEntries(onAdded: (entryCount: number) => void) {
  const { haptics } = useDevice();
  return useAction(addRecipeEntries, {
    isExclusive: true,
    onSuccess: ({ nextRows }) => {
      haptics.play('success');
      onAdded(nextRows.length);
    },
  });
}

export function useToggleTick() {
  const { haptics } = useDevice();
  return useAction(toggleTick, { onSuccess: () => haptics.play('selection') });
}

export function useRemoveEntries() {
  return useUndoableAction(removeEntries, ({ previousRows }) => {
    const [firstEntry] = previousRows;
    return firstEntry && previousRows.length === 1
      ? `${capitalize(firstEntry.name)} removed`
      : `${formatCount(previousRows.length, 'item')} removed`;
  });
}

export function useReviewEntries(onCreated: (captureId: string) => void) {
  return useAction(reviewEntries, { isExclusive: true, onSuccess: onCreated });
}

export function useShareText() {
  const showToast = useShowToast();
  return useAction(({ device }: AppServices, text: string) => device.sharing.shareText(text), {
    isExclusive: true,
    onError: () => showToast({ message: 'The list couldn’t be shared. Try again.' }),
  });
}
