import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { ArtworkTile } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useListProps } from '../../components/useListProps';
import { useFormatter } from '../../contexts/FormatterContext';
import type { FinishedCookEvent, SavingsSummary } from '../../domain/savings/savings';
import { useSavings } from '../../hooks/savings/useSavings';
import type { TabScreenProps } from '../../navigation/types';
import { CookEventSheet } from './CookEventSheet';
import { describeCookEvent } from './describeCookEvent';
import { EstimateNote } from './EstimateNote';
import { MonthlyTotalsCard } from './MonthlyTotalsCard';
import { WasteSection } from './WasteSection';

const VIEW_OPTIONS = [
  { value: 'savings', label: 'Saved' },
  { value: 'waste', label: 'Thrown away' },
] as const;

export function SavingsScreen({ navigation }: TabScreenProps<'Savings'>) {
  const summaries = useSavings();
  const formatter = useFormatter();
  const listProps = useListProps();
  const [openEvent, setOpenEvent] = useState<FinishedCookEvent | null>(null);
  const [view, setView] = useState<'savings' | 'waste'>('savings');

  if (!summaries) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  const { savings, waste } = summaries;
  const { cookEvents } = savings;
  const showsWaste = waste !== null && view === 'waste';

  return (
    <Screen>
      <FlatList
        {...listProps}
        data={showsWaste ? [] : cookEvents}
        windowSize={5}
        ListHeaderComponent={
          <>
            <ScreenTitle title="Savings" />
            {waste && (
              <View className="pb-3">
                <SegmentedControl
                  label="Totals to show"
                  options={VIEW_OPTIONS}
                  value={view}
                  onChange={setView}
                />
              </View>
            )}
            {showsWaste ? <WasteSection waste={waste} /> : <SavingsHeader savings={savings} />}
          </>
        }
        ListEmptyComponent={
          showsWaste ? null : (
            <EmptyState
              isDense
              artwork="coin"
              title="Nothing cooked yet"
              message="Finish a recipe, and the value of the food you used adds up here."
            >
              <Button
                label="See what you can cook"
                onPress={() => navigation.navigate('Recipes')}
              />
            </EmptyState>
          )
        }
        renderItem={({ item: event, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === cookEvents.length - 1}>
            <ListRow
              title={event.recipeTitle}
              subtitle={describeCookEvent(event, formatter)}
              leading={<ArtworkTile name={event.recipeArtwork} />}
              trailing={
                <Badge
                  label={formatter.formatMoney(event.estimatedSaving)}
                  tone={event.estimatedSaving > 0 ? 'success' : 'neutral'}
                />
              }
              onPress={() => setOpenEvent(event)}
            />
          </CardSegment>
        )}
      />
      {openEvent && <CookEventSheet event={openEvent} onClose={() => setOpenEvent(null)} />}
    </Screen>
  );
}

function SavingsHeader({ savings }: { savings: SavingsSummary }) {
  const hasCooked = savings.cookEvents.length > 0;
  return (
    <>
      <MonthlyTotalsCard kind="saved" totals={savings} />
      <EstimateNote />
      {hasCooked && savings.allTimeTotal === 0 && (
        <Banner
          tone="primary"
          message="Savings count only food that has a price. Scan a receipt, or add prices yourself."
          className="mt-3"
        />
      )}
      {hasCooked && (
        <SectionHeading title="Cooked" detail={`${savings.currentMonth.count} this month`} />
      )}
    </>
  );
}
