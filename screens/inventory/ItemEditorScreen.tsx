import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ItemFields } from '../../components/inventory/ItemFields';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCloseAfterSave } from '../../components/useCloseAfterSave';
import { useInventoryItems } from '../../hooks/inventory/useInventoryItems';
import { useRemoveItem, useSaveItem } from '../../hooks/inventory/useItemActions';
import { useItemForm } from '../../hooks/inventory/useItemForm';
import type { StackScreenProps } from '../../navigation/types';
import { ItemActions } from './ItemActions';

export function ItemEditorScreen({ navigation, route }: StackScreenProps<'ItemEditor'>) {
  const items = useInventoryItems();
  // Read once, so that the screen keeps its content while it closes after a delete.
  const [item] = useState(() => items.find(({ id }) => id === route.params?.itemId) ?? null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { isSavedRef, closeEditor } = useCloseAfterSave();
  const form = useItemForm(item, item !== null);
  const save = useSaveItem(item?.id, closeEditor);
  const remove = useRemoveItem(closeEditor);

  return (
    <Screen
      footer={
        <Button
          label="Save"
          isLoading={save.isPending}
          isDisabled={save.isSuccess}
          onPress={() => form.submitForm(save.run)}
        />
      }
    >
      <TopBar
        actions={
          item ? (
            <IconButton
              icon={Trash}
              label="Delete item"
              color="danger"
              onPress={() => setIsDeleteDialogOpen(true)}
            />
          ) : (
            <Button
              label="Type or paste a list"
              icon={ClipboardList}
              variant="subtle"
              isCompact
              className="shrink"
              onPress={() => navigation.navigate('TypedList')}
            />
          )
        }
      />
      <ScreenScrollView>
        <ScreenTitle title={item ? 'Edit item' : 'Add an item'} />
        {item && (
          <ItemActions
            onFindRecipes={() => navigation.navigate('RecipeBrowser', { itemId: item.id })}
            onRemove={outcome => remove.run({ itemId: item.id, outcome })}
          />
        )}
        <ItemFields form={form} autoFocus={!item} />
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSavedRef={isSavedRef} />
      {item && isDeleteDialogOpen && (
        <ConfirmDialog
          title={`Delete ${item.name}?`}
          message="It leaves your inventory without counting as used or thrown away."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            setIsDeleteDialogOpen(false);
            remove.run({ itemId: item.id, outcome: null });
          }}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
