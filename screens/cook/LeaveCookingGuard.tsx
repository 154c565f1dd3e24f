import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAbandonCooking } from '../../hooks/cooking/useCookSessionActions';
import { useStackNavigation } from '../../navigation/stack';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Abandons the session when the user backs out, after a question if there is progress to lose. */
export function LeaveCookingGuard({ hasProgress }: { hasProgress: boolean }) {
  const navigation = useStackNavigation();
  const abandon = useAbandonCooking();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveCooking(action: NavigationAction) {
    setBlockedAction(null);
    abandon.run();
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (hasProgress) setBlockedAction(action);
    else leaveCooking(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Stop cooking?"
      message="Your inventory stays as it is, and any timers stop."
      confirmLabel="Stop cooking"
      cancelLabel="Keep cooking"
      isDestructive
      onConfirm={() => leaveCooking(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
