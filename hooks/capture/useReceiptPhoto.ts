import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { TemporaryFile } from '../../platform/media';
import type { AppServices } from '../../services/appServices';
import { queueReceipt } from '../../services/capture/captureActions';
import { useAction } from '../useAction';

/** Resolves to null if the user cancels. */
type PhotoSource = () => Promise<TemporaryFile | null>;

async function queueFromSource(services: AppServices, getPhoto: PhotoSource) {
  const photo = await getPhoto();
  return photo && queueReceipt(services, photo);
}

/** Gets a photo from the camera or the library, and queues it. */
export function useReceiptPhoto(onQueued: (captureId: string) => void) {
  const { photoPicker } = useDevice();
  const showToast = useShowToast();
  const { run, isPending } = useAction(queueFromSource, {
    isExclusive: true,
    onSuccess: captureId => {
      if (captureId !== null) onQueued(captureId);
    },
    onError: () =>
      showToast({
        message: 'That photo wasn’t saved. Check your phone’s free space and try again.',
      }),
  });
  return {
    isPending,
    queuePhoto: run,
    pickPhoto: () => run(() => photoPicker.pickPhoto()),
  };
}
