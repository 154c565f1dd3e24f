import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { ItemDraft } from '../../domain/inventory/item';
import type { AppServices } from '../../services/appServices';
import { addItems, updateItem } from '../../services/inventory/itemActions';
import { removeItem, restoreItem } from '../../services/inventory/itemRemoval';
import { useAction } from '../useAction';

const REMOVAL_TEXTS = { deleted: 'deleted', used_up: 'used up', thrown_away: 'thrown away' };

/** Saves a draft as a new item, or over the item `itemId`. */
export function useSaveItem(itemId: string | undefined, onSaved: () => void) {
  const { haptics } = useDevice();
  async function saveItem(services: AppServices, draft: ItemDraft) {
    if (itemId === undefined) await addItems(services, { drafts: [draft], source: 'manual' });
    else await updateItem(services, { itemId, draft });
  }
  return useAction(saveItem, {
    isExclusive: true,
    onSuccess: () => {
      haptics.play('success');
      onSaved();
    },
  });
}

/** Removes an item at once and offers to undo it. */
export function useRemoveItem(onRemoved?: () => void) {
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const restore = useAction(restoreItem);
  return useAction(removeItem, {
    onSuccess: (removedItem, { outcome }) => {
      if (!removedItem) return;
      haptics.play('impact');
      showToast({
        message: `${removedItem.item.name} ${REMOVAL_TEXTS[outcome ?? 'deleted']}`,
        action: { label: 'Undo', onPress: () => restore.run(removedItem) },
      });
      onRemoved?.();
    },
  });
}
