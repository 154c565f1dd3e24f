import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getIncludedLines } from '../../domain/capture/review';
import { useSplitReview } from '../../hooks/capture/useReviewActions';
import type { Review } from '../../hooks/capture/useReviews';
import { MAX_REVIEW_ITEMS } from '../../shared/limits';
import { formatCount } from '../../utils/text';

interface ReviewFooterProps {
  review: Review;
  isAdding: boolean;
  onAdd: () => void;
}

export function ReviewFooter({ review, isAdding, onAdd }: ReviewFooterProps) {
  const split = useSplitReview();
  const itemCount = getIncludedLines(review.lines).length;

  if (itemCount > MAX_REVIEW_ITEMS) {
    return (
      <>
        <Banner
          tone="warning"
          message={`You can add up to ${MAX_REVIEW_ITEMS} items at once, and ${itemCount} are ticked.`}
        />
        <Button
          label={`Keep the last ${itemCount - MAX_REVIEW_ITEMS} for later`}
          variant="subtle"
          isLoading={split.isPending}
          onPress={() => split.run(review.capture.id)}
        />
      </>
    );
  }
  return (
    <Button
      label={itemCount === 0 ? 'Tick what to add' : `Add ${formatCount(itemCount, 'item')}`}
      isDisabled={itemCount === 0}
      isLoading={isAdding}
      onPress={onAdd}
    />
  );
}
