import { useDevice } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { AppServices } from '../services/appServices';
import { hasChanges, undoRowEdit, type RowEdit } from '../services/rowEdits';
import { useAction } from './useAction';

/** Binds an edit of rows to a toast that describes it and, if it changed anything, can undo it. */
export function useUndoableAction<Entity extends { id: string }, Input = void>(
  action: (services: AppServices, input: Input) => Promise<RowEdit<Entity>>,
  describeEdit: (edit: RowEdit<Entity>, input: Input) => string,
) {
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const undo = useAction(undoRowEdit<Entity>, {
    onSuccess: isUndone => {
      if (!isUndone) showToast({ message: 'That has changed again since, so it can’t be undone.' });
    },
  });

  return useAction(action, {
    onSuccess: (edit, input) => {
      haptics.play('impact');
      showToast({
        message: describeEdit(edit, input),
        action: hasChanges(edit) ? { label: 'Undo', onPress: () => undo.run(edit) } : undefined,
      });
    },
  });
}
