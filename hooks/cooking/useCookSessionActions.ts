import { abandonCooking, saveStepIndex, startCooking } from '../../services/cooking/cookSession';
import { useAction } from '../useAction';

export function useStartCooking(onStarted: () => void) {
  return useAction(startCooking, { isExclusive: true, onSuccess: onStarted });
}

export function useSaveStepIndex() {
  return useAction(saveStepIndex);
}

export function useAbandonCooking() {
  return useAction(abandonCooking);
}
