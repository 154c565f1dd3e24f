import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ArtworkTile } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import type { InventoryItem } from '../../domain/inventory/item';
import { getUrgency } from '../../domain/inventory/urgency';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { formatUrgency } from '../../utils/urgencyLabel';

const URGENCY_TONES = { expired: 'danger', soon: 'warning', fresh: 'neutral' } as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const DELETE_THRESHOLD = 96;

interface InventoryRowProps {
  item: InventoryItem;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (itemId: string) => void;
  onDelete: (itemId: string) => void;
}

export const InventoryRow = memo(function InventoryRow({
  item,
  isFirst,
  isLast,
  onOpen,
  onDelete,
}: InventoryRowProps) {
  const { formatAmount, formatDate } = useFormatter();
  const urgency = getUrgency(item, useToday());
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const amountText = formatAmount(item);
  const urgencyText = formatUrgency(urgency, formatDate);

  // Stable, so that the render at the start of a drag does not reconfigure the active gesture.
  const startSwipe = useCallback(() => setIsSwiping(true), [setIsSwiping]);
  const endSwipe = useCallback(() => setIsSwiping(false), [setIsSwiping]);
  const deleteBySwipe = useCallback(() => {
    onDelete(item.id);
    // The row is still there if the delete fails.
    swipeableRef.current?.close();
  }, [onDelete, item.id]);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={DELETE_THRESHOLD}
        renderRightActions={() => <DeleteAction hasLabel={isSwiping} />}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={endSwipe}
        onSwipeableOpen={deleteBySwipe}
      >
        <ListRow
          title={item.name}
          subtitle={amountText}
          aria-label={`${item.name}, ${amountText}, ${urgencyText}`}
          leading={<ArtworkTile name={getFoodArtwork(item.name, item.category)} />}
          trailing={<Badge label={urgencyText} tone={URGENCY_TONES[urgency.level]} />}
          onPress={() => {
            // With a mouse, the release that ends a swipe also counts as a press.
            if (!isSwiping) onOpen(item.id);
          }}
          // A swipe that the system cancels reports no close.
          onTouchStart={endSwipe}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(item.id)}
        />
      </Swipeable>
    </CardSegment>
  );
});

/** Lies behind every row, so its label is mounted only during a swipe. */
function DeleteAction({ hasLabel }: { hasLabel: boolean }) {
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-danger-subtle pr-5"
    >
      {hasLabel && (
        <>
          <Icon icon={Trash} color="danger" />
          <Text font="semibold" color="danger">
            Delete
          </Text>
        </>
      )}
    </View>
  );
}
