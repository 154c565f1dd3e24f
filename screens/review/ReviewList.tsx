import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { SectionHeading } from '../../components/SectionHeading';
import { useListProps } from '../../components/useListProps';
import { useToday } from '../../contexts/TodayContext';
import type { ReviewLine } from '../../domain/capture/reviewLine';
import { useSetLineInclusion, useSetPurchaseDate } from '../../hooks/capture/useReviewActions';
import type { Review } from '../../hooks/capture/useReviews';
import { useStackNavigation } from '../../navigation/stack';
import type { CalendarDate } from '../../shared/dates';
import { ReviewHeader } from './ReviewHeader';
import { ReviewRow } from './ReviewRow';

type Row =
  | { key: string; heading: string }
  | { key: string; line: ReviewLine; isFirst: boolean; isLast: boolean };

export function ReviewList({ review }: { review: Review }) {
  const { id: captureId, purchasedAt } = review.capture;
  const navigation = useStackNavigation();
  const today = useToday();
  const { run: setInclusion } = useSetLineInclusion();
  const { run: setPurchaseDate } = useSetPurchaseDate();
  const rows = useMemo(() => toRows(review.lines), [review.lines]);
  const openLine = useCallback(
    (lineId: string) => navigation.navigate('ReviewLine', { captureId, lineId }),
    [navigation, captureId],
  );
  const changeDate = (date: CalendarDate) => setPurchaseDate({ captureId, purchasedAt: date });

  return (
    <FlatList
      {...useListProps()}
      data={rows}
      windowSize={5}
      ListHeaderComponent={<ReviewHeader review={review} onChangeDate={changeDate} />}
      ListFooterComponent={
        <View className="gap-4 pt-3">
          <Button
            label="Add a missed line"
            icon={Plus}
            variant="subtle"
            isCompact
            onPress={() => navigation.navigate('ReviewLine', { captureId })}
          />
          <DateField label="Bought" value={purchasedAt} maximumDate={today} onChange={changeDate} />
        </View>
      }
      renderItem={({ item: row }) =>
        'heading' in row ? (
          <SectionHeading title={row.heading} />
        ) : (
          <ReviewRow
            line={row.line}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onOpen={openLine}
            onChangeInclusion={setInclusion}
          />
        )
      }
    />
  );
}

/** A line that the user unchecks keeps its position, so that nothing moves under their finger. */
function toRows(lines: readonly ReviewLine[]): Row[] {
  const trustedRows = toCardRows(lines.filter(line => line.doubt === null));
  const doubtfulRows = toCardRows(lines.filter(line => line.doubt !== null));
  return doubtfulRows.length === 0
    ? trustedRows
    : [...trustedRows, { key: 'leftOut', heading: 'Left out' }, ...doubtfulRows];
}

function toCardRows(lines: readonly ReviewLine[]): Row[] {
  return lines.map((line, index) => ({
    key: line.id,
    line,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
  }));
}
