import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { MonthlyTotals } from '../../domain/savings/monthlyTotals';

const MIN_BAR_HEIGHT = 4;

const APPEARANCES = {
  saved: {
    color: 'success',
    textVariant: 'display',
    maxBarHeight: 96,
    barClassName: 'bg-success-subtle',
    currentBarClassName: 'bg-success',
  },
  'thrown away': {
    color: 'danger',
    textVariant: 'subtitle',
    maxBarHeight: 44,
    barClassName: 'bg-danger-subtle',
    currentBarClassName: 'bg-danger',
  },
} as const;

interface MonthlyTotalsCardProps {
  kind: keyof typeof APPEARANCES;
  totals: MonthlyTotals;
  children?: ReactNode;
}

/** This month's and the all-time total above a six-month bar chart. */
export function MonthlyTotalsCard({
  kind,
  totals: { currentMonth, allTimeTotal, months },
  children,
}: MonthlyTotalsCardProps) {
  const { formatMoney, formatRoundedMoney, formatMonth, formatShortMonth } = useFormatter();
  const { color, textVariant, maxBarHeight, barClassName, currentBarClassName } = APPEARANCES[kind];
  const maxTotal = Math.max(1, ...months.map(({ total }) => total));

  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-4 px-[18px] pt-4">
        <View
          accessible
          role="group"
          aria-label={`${formatMoney(currentMonth.total)} ${kind} this month`}
        >
          <Text variant="caption" color="textMuted">
            This month
          </Text>
          <Text variant={textVariant} color={color}>
            {formatMoney(currentMonth.total)}
          </Text>
        </View>
        <View
          accessible
          role="group"
          aria-label={`${formatMoney(allTimeTotal)} ${kind} in all`}
          className="items-end"
        >
          <Text variant="caption" color="textMuted">
            All time
          </Text>
          <Text variant="heading">{formatMoney(allTimeTotal)}</Text>
        </View>
      </View>
      <View className="flex-row items-end gap-2 px-[18px] pb-4 pt-2">
        {months.map(month => (
          <View
            key={month.firstDay}
            accessible
            role="img"
            aria-label={`${formatMonth(month.firstDay)}: ${formatMoney(month.total)} ${kind}`}
            className="flex-1 gap-1"
          >
            {month.total > 0 && (
              <Text variant="tab" color="textMuted" numberOfLines={1} className="text-center">
                {formatRoundedMoney(month.total)}
              </Text>
            )}
            <View
              className={clsx(
                'rounded-[10px]',
                month === currentMonth ? currentBarClassName : barClassName,
              )}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (month.total / maxTotal) * maxBarHeight) }}
            />
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              className="text-center"
            >
              {formatShortMonth(month.firstDay)}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
