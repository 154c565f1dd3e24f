import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useFormatter } from '../../contexts/FormatterContext';
import { buildShoppingView, isListBehindPlan } from '../../domain/shopping/listView';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';
import { useAddPlanEntries, useShareText } from '../../hooks/shopping/useListActions';
import { formatCount } from '../../utils/text';
import { AddEntryField } from './AddEntryField';
import { ShoppingList } from './ShoppingList';
import { formatShoppingList } from './wording';

interface ShoppingSectionProps {
  plan: WeekPlan;
  entries: readonly ShoppingEntry[];
  sectionControl: ReactNode;
  typedText: string;
  onChangeTypedText: (text: string) => void;
}

export function ShoppingSection({
  plan: { context, matches },
  entries,
  sectionControl,
  typedText,
  onChangeTypedText,
}: ShoppingSectionProps) {
  const formatter = useFormatter();
  const addPlanEntries = useAddPlanEntries();
  const share = useShareText();
  const view = useMemo(() => buildShoppingView(entries), [entries]);
  const isListBehind = useMemo(() => isListBehindPlan(entries, matches), [entries, matches]);
  const hasPlanNeeds = entries.some(({ needs }) => needs.some(({ source }) => source?.isPlanned));
  const neededCount = entries.length - view.boughtEntries.length;
  const doneText = entries.length > 0 ? 'All bought' : 'Nothing on the list';

  const header = (
    <>
      <ScreenTitle
        title="Plan"
        subtitle={neededCount > 0 ? `${formatCount(neededCount, 'item')} to buy` : doneText}
        actions={
          neededCount > 0 && (
            <IconButton
              icon={Share}
              label="Share list"
              onPress={() => share.run(formatShoppingList(view.groups, formatter))}
            />
          )
        }
      />
      {sectionControl}
      <AddEntryField text={typedText} onChangeText={onChangeTypedText} />
      {isListBehind && (
        <Banner
          tone="primary"
          icon={CalendarDays}
          className="mt-3"
          message={
            hasPlanNeeds
              ? 'This list no longer matches your plan.'
              : 'Your plan needs a few things.'
          }
          action={{
            label: hasPlanNeeds ? 'Update list' : 'Add them',
            onPress: () => addPlanEntries.run(matches),
          }}
        />
      )}
    </>
  );
  return <ShoppingList view={view} isRestricted={context.isRestricted} header={header} />;
}
