import clsx from 'clsx';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useFormatter } from '../../contexts/FormatterContext';
import type { MonthlyTotals } from '../../domain/savings/monthlyTotals';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 96;

const APPEARANCES = {
  saved: { color: 'success', barClassName: 'bg-success-subtle', currentBarClassName: 'bg-success' },
  'thrown away': {
    color: 'danger',
    barClassName: 'bg-danger-subtle',
    currentBarClassName: 'bg-danger',
  },
} as const;

interface MonthlyTotalsProps {
  kind: keyof typeof APPEARANCES;
  totals: MonthlyTotals;
}

/** This month's and the all-time total, above a six-month bar chart if any month has a total. */
export function MonthlyTotalsCard({ kind, totals }: MonthlyTotalsProps) {
  const { formatMoney } = useFormatter();
  const isLargeText = useIsLargeText();
  const { currentMonth, allTimeTotal, months } = totals;

  return (
    <Card className="gap-2 px-[18px] py-4">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <View
          accessible
          role="group"
          aria-label={`${formatMoney(currentMonth.total)} ${kind} this month`}
        >
          <Text variant="caption" color="textMuted">
            This month
          </Text>
          <Text variant="display" color={APPEARANCES[kind].color}>
            {formatMoney(currentMonth.total)}
          </Text>
        </View>
        <View
          accessible
          role="group"
          aria-label={`${formatMoney(allTimeTotal)} ${kind} in all`}
          className={clsx(!isLargeText && 'items-end')}
        >
          <Text variant="caption" color="textMuted">
            All time
          </Text>
          <Text variant="heading">{formatMoney(allTimeTotal)}</Text>
        </View>
      </View>
      {months.some(({ total }) => total > 0) && <MonthlyChart kind={kind} totals={totals} />}
    </Card>
  );
}

/** The current month's bar has no label, because its exact total stands above the chart. */
function MonthlyChart({ kind, totals: { currentMonth, months } }: MonthlyTotalsProps) {
  const { formatMoney, formatRoundedMoney, formatMonth, formatShortMonth } = useFormatter();
  const { barClassName, currentBarClassName } = APPEARANCES[kind];
  const maxTotal = Math.max(...months.map(({ total }) => total));

  return (
    <View className="flex-row items-end gap-2">
      {months.map(month => (
        <View
          key={month.firstDay}
          accessible
          role="img"
          aria-label={`${formatMonth(month.firstDay)}: ${formatMoney(month.total)} ${kind}`}
          className="flex-1 gap-1"
        >
          {month.total > 0 && month !== currentMonth && (
            <Text variant="tab" color="textMuted" numberOfLines={1} className="text-center">
              {formatRoundedMoney(month.total)}
            </Text>
          )}
          <View
            className={clsx(
              'rounded-[10px]',
              month === currentMonth ? currentBarClassName : barClassName,
            )}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (month.total / maxTotal) * MAX_BAR_HEIGHT) }}
          />
          <Text variant="tab" color="textMuted" numberOfLines={1} className="text-center">
            {formatShortMonth(month.firstDay)}
          </Text>
        </View>
      ))}
    </View>
  );
}
