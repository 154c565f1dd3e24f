import { useFormatter } from '../../contexts/FormatterContext';
import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { CookEvent } from '../../domain/cooking/cookEvent';
import { finishCooking, undoCooking } from '../../services/cooking/finishCooking';
import { useAction } from '../useAction';

/** Returns the action behind Confirm. On success it calls `onFinished` and offers to undo. */
export function useFinishCooking(onFinished: () => void) {
  const { haptics } = useDevice();
  const { formatMoney } = useFormatter();
  const showToast = useShowToast();

  function describeResult({ deductions, estimatedSaving }: CookEvent): string {
    if (estimatedSaving > 0) return `Enjoy! You saved about ${formatMoney(estimatedSaving)}.`;
    return deductions.length > 0 ? 'Enjoy! Your inventory is updated.' : 'Enjoy your meal!';
  }

  const undo = useAction(undoCooking, {
    onSuccess: () => showToast({ message: 'Undone. Your inventory is as it was.' }),
  });

  return useAction(finishCooking, {
    isExclusive: true,
    onSuccess: finished => {
      onFinished();
      if (!finished) return;
      haptics.play('success');
      showToast({
        message: describeResult(finished.event),
        action: { label: 'Undo', onPress: () => undo.run(finished) },
      });
    },
  });
}
