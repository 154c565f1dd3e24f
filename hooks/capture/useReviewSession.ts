import { useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { addReviewedItems } from '../../services/capture/addReviewedItems';
import { discardCapture } from '../../services/capture/captureActions';
import { formatCount } from '../../utils/text';
import { useAction } from '../useAction';
import { useReview } from './useReviews';

/** A review and the two actions that end it. It keeps its content while its screen closes. */
export function useReviewSession(captureId: string, onAdded: () => void) {
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const add = useAction(addReviewedItems, {
    isExclusive: true,
    onSuccess: items => {
      haptics.play('success');
      showToast({ message: `${formatCount(items.length, 'item')} added` });
      onAdded();
    },
  });
  // The input carries the navigation that follows, which differs by button.
  const discard = useAction(
    (services, _onDiscarded: () => void) => discardCapture(services, captureId),
    { isExclusive: true, onSuccess: (_result, onDiscarded) => onDiscarded() },
  );

  const isAdding = add.isPending || add.isSuccess;
  const isEnding = isAdding || discard.isPending || discard.isSuccess;
  const currentReview = useReview(captureId);
  const [review, setReview] = useState(currentReview);
  if (!isEnding && review !== currentReview) setReview(currentReview);

  return { review, isAdding, addItems: () => add.run(captureId), discardReview: discard.run };
}
