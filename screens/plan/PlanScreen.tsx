import { useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useWeekPlan } from '../../hooks/plan/useWeekPlan';
import { useShoppingEntries } from '../../hooks/shopping/useShoppingEntries';
import type { TabParamList, TabScreenProps } from '../../navigation/types';
import { ShoppingSection } from '../shopping/ShoppingSection';
import { WeekSection } from './WeekSection';

const SECTION_OPTIONS = [
  { value: 'week', label: 'This week' },
  { value: 'shopping', label: 'Shopping list' },
] as const;

export function PlanScreen({ route }: TabScreenProps<'Plan'>) {
  const plan = useWeekPlan();
  const entries = useShoppingEntries();
  // Held here, so that a look at the week does not lose it.
  const [typedText, setTypedText] = useState('');
  const [section, setSection] = useSection(route.params);

  if (!plan || !entries) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const sectionControl = (
    <SegmentedControl
      label="Section"
      options={SECTION_OPTIONS}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <Screen>
      {section === 'week' ? (
        <WeekSection
          plan={plan}
          entries={entries}
          sectionControl={sectionControl}
          onOpenList={() => setSection('shopping')}
        />
      ) : (
        <ShoppingSection
          plan={plan}
          entries={entries}
          sectionControl={sectionControl}
          typedText={typedText}
          onChangeTypedText={setTypedText}
        />
      )}
    </Screen>
  );
}

/** Follows each link to a section, and outlasts a tab press, which clears the route's params. */
function useSection(params: TabParamList['Plan']) {
  const [section, setSection] = useState(params?.section ?? 'week');
  const [previousParams, setPreviousParams] = useState(params);
  if (params !== previousParams) {
    setPreviousParams(params);
    if (params) setSection(params.section);
  }
  return [section, setSection] as const;
}
