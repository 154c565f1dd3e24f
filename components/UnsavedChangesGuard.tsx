import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it to true just before leaving after a save or a delete, to skip the question. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before the screen is left, by button, swipe or Android back, while `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges, isSavedRef }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => {
        setBlockedAction(null);
      }}
    />
  );
}
