import { useShowToast } from '../../contexts/ToastContext';
import { retryCapture } from '../../services/capture/captureActions';
import {
  saveLine,
  setLineInclusion,
  setPurchaseDate,
  splitReview,
} from '../../services/capture/reviewActions';
import { useAction } from '../useAction';

export function useRetryCapture() {
  return useAction(retryCapture);
}

export function useSetLineInclusion() {
  return useAction(setLineInclusion);
}

export function useSetPurchaseDate() {
  return useAction(setPurchaseDate);
}

export function useSaveLine(onSaved: () => void) {
  return useAction(saveLine, { isExclusive: true, onSuccess: onSaved });
}

export function useSplitReview() {
  const showToast = useShowToast();
  return useAction(splitReview, {
    isExclusive: true,
    onSuccess: () => showToast({ message: 'The rest are waiting at the top of your inventory' }),
  });
}
