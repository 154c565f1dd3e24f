import { useState } from 'react';
import { useShowToast } from '../../contexts/ToastContext';
import type { RefusedFile, RestoreCandidate } from '../../domain/backup/pickedFile';
import {
  pickBackup,
  restoreBackup,
  shareBackup,
  shareInventoryCsv,
} from '../../services/backup/backupActions';
import { useAction } from '../useAction';

export function useExports() {
  const showToast = useShowToast();
  const options = {
    isExclusive: true,
    onError: () =>
      showToast({
        message: 'The file wasn’t shared. Check your phone’s free space and try again.',
      }),
  };
  return { backup: useAction(shareBackup, options), csv: useAction(shareInventoryCsv, options) };
}

/** `pickedFile` is the chosen file until it is restored or dismissed. */
export function useRestore() {
  const showToast = useShowToast();
  const [pickedFile, setPickedFile] = useState<RestoreCandidate | RefusedFile | null>(null);

  const pick = useAction(pickBackup, {
    isExclusive: true,
    onSuccess: setPickedFile,
    onError: () => setPickedFile({ status: 'unreadable' }),
  });
  const restore = useAction(restoreBackup, {
    isExclusive: true,
    onSuccess: () => {
      setPickedFile(null);
      showToast({ message: 'Your backup is restored.', replacesAll: true });
    },
    // The sheet shows the failure.
    onError: () => undefined,
  });

  function dismissFile() {
    if (restore.isPending) return;
    restore.reset();
    setPickedFile(null);
  }

  return { pickedFile, pick, restore, dismissFile };
}
