import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { ArtworkTile } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useListProps } from '../../components/useListProps';
import { useFormatter } from '../../contexts/FormatterContext';
import type { FinishedCookEvent } from '../../domain/savings/savings';
import { useSavings } from '../../hooks/savings/useSavings';
import type { TabScreenProps } from '../../navigation/types';
import { CookEventSheet } from './CookEventSheet';
import { describeCookEvent } from './describeCookEvent';
import { MonthlyTotalsCard } from './MonthlyTotalsCard';
import { WasteSection } from './WasteSection';

export function SavingsScreen({ navigation }: TabScreenProps<'Savings'>) {
  const summaries = useSavings();
  const formatter = useFormatter();
  const listProps = useListProps();
  const [openEvent, setOpenEvent] = useState<FinishedCookEvent | null>(null);

  if (!summaries) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  const { savings, waste } = summaries;
  const { cookEvents } = savings;

  return (
    <Screen>
      <FlatList
        {...listProps}
        data={cookEvents}
        windowSize={5}
        ListHeaderComponent={
          <>
            <ScreenTitle title="Savings" />
            <MonthlyTotalsCard kind="saved" totals={savings} />
            <EstimateNote />
            {waste && <WasteSection waste={waste} />}
            {cookEvents.length > 0 && (
              <SectionHeading title="Cooked" detail={`${savings.currentMonth.count} this month`} />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            artwork="coin"
            title="Nothing cooked yet"
            message="Finish a recipe, and the value of the food you used adds up here."
          >
            <Button label="See what you can cook" onPress={() => navigation.navigate('Recipes')} />
          </EmptyState>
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

function EstimateNote() {
  return (
    <View className="flex-row items-center gap-2 pt-3">
      <Icon icon={Info} color="textMuted" size={16} />
      <Text variant="caption" color="textMuted" className="flex-1">
        An estimate. It varies by household, food prices and usage.
      </Text>
    </View>
  );
}
