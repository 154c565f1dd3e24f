import clsx from 'clsx';
import Archive from 'lucide-react-native/icons/archive';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowWindow } from '../../components/useWindowSize';
import { useFormatter } from '../../contexts/FormatterContext';
import { isAmountEstimated, type ReviewLine } from '../../domain/capture/reviewLine';
import { LOCATION_LABELS } from '../../utils/labels';

const LOCATION_ICONS = { pantry: Archive, fridge: Refrigerator, freezer: Snowflake };
const DOUBT_BADGES = {
  not_sure: { label: 'Not sure', tone: 'warning' },
  not_food: { label: 'Not food', tone: 'neutral' },
} as const;

interface ReviewRowProps {
  line: ReviewLine;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (lineId: string) => void;
  onChangeInclusion: (change: { lineId: string; isIncluded: boolean }) => void;
}

export const ReviewRow = memo(function ReviewRow({
  line,
  isFirst,
  isLast,
  onOpen,
  onChangeInclusion,
}: ReviewRowProps) {
  const { formatAmount, formatMoney } = useFormatter();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const { draft } = line;
  const color = line.isIncluded ? 'text' : 'textMuted';
  const amount = `${isAmountEstimated(line) ? 'about ' : ''}${formatAmount(draft)}`;
  const price = draft.pricePaid === null ? null : formatMoney(draft.pricePaid);
  const badge = line.doubt && DOUBT_BADGES[line.doubt];

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center pl-1.5">
        <Checkbox
          label={draft.name}
          isChecked={line.isIncluded}
          onChange={isIncluded => onChangeInclusion({ lineId: line.id, isIncluded })}
        />
        <Pressable
          role="button"
          aria-label={[draft.name, amount, price, badge?.label].filter(Boolean).join(', ')}
          accessibilityHint={`Goes in the ${LOCATION_LABELS[draft.location].toLowerCase()}. Edits this line.`}
          onPress={() => onOpen(line.id)}
          className={clsx(
            'min-h-[58px] flex-1 gap-x-2 gap-y-1 py-2 pl-1 pr-3.5 active:opacity-60',
            !isStacked && 'flex-row items-center',
          )}
        >
          <View className={clsx(!isStacked && 'flex-1')}>
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              <Text variant="label" color={color} className="shrink">
                {draft.name}
              </Text>
              {badge && <Badge {...badge} />}
            </View>
            <View className="flex-row items-center gap-1">
              <Icon icon={LOCATION_ICONS[draft.location]} color="textMuted" size={13} />
              <Text variant="caption" color="textMuted" numberOfLines={2} className="flex-1">
                {getCaption(line)}
              </Text>
            </View>
          </View>
          <View
            className={
              isNarrow && !isStacked ? 'items-end gap-0.5' : 'flex-row flex-wrap items-center gap-2'
            }
          >
            <View className="rounded-[10px] bg-surface-muted px-2 py-1.5">
              <Text variant="badge" color={color}>
                {amount}
              </Text>
            </View>
            {price !== null && (
              <Text font="semibold" color={color} className="min-w-[46px] text-right">
                {price}
              </Text>
            )}
          </View>
        </Pressable>
      </View>
    </CardSegment>
  );
});

/** Returns the words that the line was read from, or its location if they only repeat the name. */
function getCaption({ parsed, draft }: ReviewLine): string {
  const rawText = parsed?.rawText ?? '';
  const isRedundant = ['', draft.name, draft.name.toLowerCase()].includes(rawText);
  return isRedundant ? LOCATION_LABELS[draft.location] : rawText;
}
