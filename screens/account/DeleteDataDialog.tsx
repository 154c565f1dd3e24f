import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { describeDeletionFailure } from '../../hooks/account/requestFailures';
import { useDeleteData } from '../../hooks/account/useDeleteData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStackNavigation } from '../../navigation/stack';

const LOCAL_DATA = 'your inventory, recipes, plan, savings and preferences';
const MESSAGES = {
  signed_in: `This deletes your account, and ${LOCAL_DATA} on this phone. It can’t be undone.`,
  signed_out: `This deletes ${LOCAL_DATA} from this phone. It can’t be undone. If you have an account, sign in first to delete that too.`,
  expired:
    'Your sign-in has run out, so your account can’t be deleted yet. You can still delete what’s on this phone, which can’t be undone.',
};

export function DeleteDataDialog({ onClose }: { onClose: () => void }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const deletion = useDeleteData();
  const status = deletion.sessionStatus;
  const failure = deletion.error && describeDeletionFailure(deletion.error, isOnline);
  const confirmLabel = status === 'expired' ? 'Delete from phone only' : 'Delete everything';

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <ConfirmDialog
      title="Delete your data?"
      message={MESSAGES[status]}
      confirmLabel={failure ? 'Retry' : confirmLabel}
      isDestructive
      isPending={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={() => {
        if (!deletion.isPending) onClose();
      }}
    >
      {failure && <Banner tone="danger" message={failure} className="mt-1" />}
      {status === 'expired' && (
        <Button
          label="Sign in again"
          className="-mb-3 mt-3"
          isDisabled={deletion.isPending}
          onPress={openSignIn}
        />
      )}
    </ConfirmDialog>
  );
}
