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
import { capitalize } from '../../shared/capitalize';
import { formatCount } from '../../utils/text';
import { OutlookSheet } from './OutlookSheet';
import { describeFoods } from './wording';

interface PlanSummaryProps {
  plan: WeekPlan;
  entries: readonly ShoppingEntry[];
  onOpenList: () => void;
}

/** What the plan uses up, what it leaves at risk and what it needs from the shops. */
export function PlanSummary({ plan: { outlook, matches }, entries, onOpenList }: PlanSummaryProps) {
  const addPlanEntries = useAddPlanEntries();
  const [openSheet, setOpenSheet] = useState<'used' | 'atRisk' | null>(null);
  const usedItems = outlook.filter(({ outcome }) => outcome !== 'unused');
  const atRiskItems = outlook.filter(({ outcome }) => outcome !== 'usedUp');
  const missingCount = new Set(matches.flatMap(getMissingNames)).size;
  const isListBehind = isListBehindPlan(entries, matches);

  return (
    <>
      <CardList className="mt-3">
        {usedItems.length > 0 && (
          <ListRow
            title={`Uses ${formatCount(usedItems.length, 'food')} in time`}
            subtitle={describeUses(usedItems)}
            leading={<IconTile icon={Leaf} tone="success" />}
            onPress={() => setOpenSheet('used')}
          />
        )}
        {atRiskItems.length > 0 && (
          <ListRow
            title="Still at risk"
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
          title={openSheet === 'used' ? 'Used in time' : 'Still at risk'}
          items={openSheet === 'used' ? usedItems : atRiskItems}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function describeItems(items: readonly ItemOutlook[]): string {
  return describeFoods(items.map(({ item }) => item.name));
}

/** "Finishes the spinach and milk", or "Part of the bread" when nothing is finished. */
function describeUses(usedItems: readonly ItemOutlook[]): string {
  const usedUpItems = usedItems.filter(({ outcome }) => outcome === 'usedUp');
  return usedUpItems.length > 0
    ? `Finishes the ${describeItems(usedUpItems)}`
    : `Part of the ${describeItems(usedItems)}`;
}

/** "Bananas and milk", or "The rest of the milk" when every food is in a meal. */
function describeRisks(atRiskItems: readonly ItemOutlook[]): string {
  const unusedItems = atRiskItems.filter(({ outcome }) => outcome === 'unused');
  const partlyUsedItems = atRiskItems.filter(({ outcome }) => outcome === 'partlyUsed');
  return unusedItems.length > 0
    ? capitalize(describeItems([...unusedItems, ...partlyUsedItems]))
    : `The rest of the ${describeItems(partlyUsedItems)}`;
}
