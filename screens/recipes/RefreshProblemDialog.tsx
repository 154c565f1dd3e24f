import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { RefreshProblem } from '../../hooks/recipes/useCatalogueRefresh';
import { useStackNavigation } from '../../navigation/stack';

const TEXTS: Record<RefreshProblem, { title: string; cause: string; confirmLabel: string }> = {
  signed_out: {
    title: 'Sign in for new recipes',
    cause: 'New and corrected recipes come with a free account.',
    confirmLabel: 'Sign in',
  },
  expired: {
    title: 'You’ve been signed out',
    cause: 'New recipes need you to be signed in.',
    confirmLabel: 'Sign in again',
  },
  offline: {
    title: 'You’re offline',
    cause: 'New recipes need a connection.',
    confirmLabel: 'Retry',
  },
  server: {
    title: 'Couldn’t check for new recipes',
    cause: 'Stillgood didn’t answer just now.',
    confirmLabel: 'Retry',
  },
  storage: {
    title: 'Couldn’t save the new recipes',
    cause: 'Check your phone’s free space.',
    confirmLabel: 'Retry',
  },
};

interface RefreshProblemDialogProps {
  problem: RefreshProblem;
  onRetry: () => void;
  onClose: () => void;
}

export function RefreshProblemDialog({ problem, onRetry, onClose }: RefreshProblemDialogProps) {
  const navigation = useStackNavigation();
  const { title, cause, confirmLabel } = TEXTS[problem];

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <ConfirmDialog
      title={title}
      message={`${cause} The recipes on your phone still work.`}
      confirmLabel={confirmLabel}
      cancelLabel="Not now"
      onConfirm={problem === 'signed_out' || problem === 'expired' ? openSignIn : onRetry}
      onCancel={onClose}
    />
  );
}
