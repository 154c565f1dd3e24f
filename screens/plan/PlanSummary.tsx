import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { ItemOutlook } from '../../domain/planning/atRisk';
import { getMissingNames } from '../../domain/planning/mealScore';
import { isListBehindPlan } from '../../domain/shopping/listView';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';
import { useAddPlanEntries } from '../../hooks/shopping/useListActions';
import { capitalize, formatCount } from '../../utils/text';
import { OutlookSheet } from './OutlookSheet';
import { describeFoods } from './wording';

const MAX_NAME_COUNT = 4;

interface PlanSummaryProps {
  plan: WeekPlan;
  entries: readonly ShoppingEntry[];
  onOpenList: () => void;
}

/** What the plan uses up, what it leaves at risk and what it needs from the shops. */
export function PlanSummary({ plan: { outlook, matches }, entries, onOpenList }: PlanSummaryProps) {
  const addPlanEntries = useAddPlanEntries();
  const [openSheet, setOpenSheet] = useState<'usedUp' | 'atRisk' | null>(null);
  const usedUpItems = outlook.filter(({ outcome }) => outcome === 'usedUp');
  const atRiskItems = outlook.filter(({ outcome }) => outcome !== 'usedUp');
  const missingCount = new Set(matches.flatMap(getMissingNames)).size;
  const isListBehind = isListBehindPlan(entries, matches);

  return (
    <>
      <CardList className="mt-3">
        {usedUpItems.length > 0 && (
          <ListRow
            title={`Uses up ${formatCount(usedUpItems.length, 'food')} in time`}
            subtitle={capitalize(describeItems(usedUpItems))}
            leading={<IconTile icon={Leaf} tone="success" />}
            onPress={() => setOpenSheet('usedUp')}
          />
        )}
        {atRiskItems.length > 0 && (
          <ListRow
            title={`${atRiskItems.length} still at risk`}
            subtitle={describeRisks(atRiskItems)}
            leading={<IconTile icon={Clock} tone="warning" />}
            onPress={() => setOpenSheet('atRisk')}
          />
        )}
        {outlook.length === 0 && (
          <ListRow
            title="Nothing at risk"
            subtitle="No food expires in the next seven days"
            leading={<IconTile icon={Leaf} tone="success" />}
          />
        )}
        {missingCount > 0 && (
          <ListRow
            title={`${formatCount(missingCount, 'food')} to buy`}
            subtitle={isListBehind ? 'Add to the shopping list' : 'On the shopping list'}
            leading={<IconTile icon={ShoppingBasket} />}
            onPress={() => {
              if (isListBehind) addPlanEntries.run(matches);
              onOpenList();
            }}
          />
        )}
      </CardList>
      {openSheet !== null && (
        <OutlookSheet
          title={openSheet === 'usedUp' ? 'Used up in time' : 'Still at risk'}
          items={openSheet === 'usedUp' ? usedUpItems : atRiskItems}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function describeItems(items: readonly ItemOutlook[], maxNameCount = MAX_NAME_COUNT): string {
  return describeFoods(
    items.map(({ item }) => item.name),
    maxNameCount,
  );
}

/** "Bananas. Some of the milk and bread". */
function describeRisks(items: readonly ItemOutlook[]): string {
  const unusedItems = items.filter(({ outcome }) => outcome === 'unused');
  const partlyUsedItems = items.filter(({ outcome }) => outcome === 'partlyUsed');
  return [
    capitalize(describeItems(unusedItems)),
    partlyUsedItems.length > 0 ? `Some of the ${describeItems(partlyUsedItems, 3)}` : '',
  ]
    .filter(Boolean)
    .join('. ');
}
