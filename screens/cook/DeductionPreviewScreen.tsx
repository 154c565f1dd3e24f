import Check from 'lucide-react-native/icons/check';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useFormatter } from '../../contexts/FormatterContext';
import type { CookSession } from '../../domain/cooking/cookEvent';
import { deductFromStock, sumSavings } from '../../domain/cooking/deduction';
import { proposeDeductions, type ProposedDeduction } from '../../domain/cooking/deductionPreview';
import { useFinishCooking } from '../../hooks/cooking/useFinishCooking';
import { useRetainedCookSession } from '../../hooks/cooking/useRetainedCookSession';
import { useRecipeMatch } from '../../hooks/recipes/useRecipeMatch';
import { useStackNavigation } from '../../navigation/stack';
import type { Amount } from '../../shared/units';
import { toMidSentenceName } from '../../utils/foodName';
import { formatCount } from '../../utils/text';
import { createInput, getInputUnit, type AmountInput } from './amountInput';
import { DeductionEditor } from './DeductionEditor';

const SECTIONS: { kind: ProposedDeduction['kind']; heading?: { title: string; hint: string } }[] = [
  { kind: 'measured' },
  {
    kind: 'unmeasured',
    heading: {
      title: 'How much of these?',
      hint: 'Any that you skip stay as they are.',
    },
  },
  {
    kind: 'expired',
    heading: { title: 'Past their date', hint: 'Left as they are, unless you used them.' },
  },
];

export function DeductionPreviewScreen() {
  const session = useRetainedCookSession();
  return session && <DeductionPreview session={session} />;
}

function DeductionPreview({ session: { id, recipe, servings } }: { session: CookSession }) {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const match = useRecipeMatch(recipe, servings);
  // Fixed at the first render, so that the rows do not change while the confirmed screen leaves.
  const [rows] = useState(() => proposeDeductions(match));
  const [editsByItemId, setEditsByItemId] = useState<Partial<Record<string, AmountInput>>>({});
  const isSavedRef = useRef(false);
  const finish = useFinishCooking(() => {
    isSavedRef.current = true;
    navigation.popTo('Tabs', { screen: 'Recipes' });
  });

  const getInput = (row: ProposedDeduction) =>
    editsByItemId[row.item.id] ??
    createInput(row.defaultAmount, getInputUnit(row, formatter), formatter);
  const amountsByItemId = new Map<string, Amount>();
  for (const row of rows) {
    const { amount } = getInput(row);
    if (amount) amountsByItemId.set(row.item.id, amount);
  }
  const invalidRow = rows.find(row => !getInput(row).isValid);
  const items = rows.map(({ item }) => item);
  const saving = sumSavings(deductFromStock(items, amountsByItemId));

  return (
    <Screen
      footer={
        <>
          {invalidRow && (
            <Text
              variant="caption"
              font="semibold"
              color="danger"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              Check the amount of {toMidSentenceName(invalidRow.item.name)}.
            </Text>
          )}
          <Button
            label="Confirm"
            icon={Check}
            isDisabled={invalidRow !== undefined}
            isLoading={finish.isPending}
            onPress={() => finish.run({ cookEventId: id, amountsByItemId })}
          />
        </>
      }
    >
      <TopBar />
      <ScreenScrollView>
        <ScreenTitle
          title="What did you use?"
          subtitle={`${recipe.title} · ${formatCount(servings, 'serving')}`}
        />
        {saving > 0 && (
          <Banner
            tone="success"
            icon={PiggyBank}
            message={`You’re saving about ${formatter.formatMoney(saving)}`}
            className="mb-3"
          />
        )}
        {rows.length === 0 && (
          <EmptyState
            artwork={recipe.artwork}
            title="Nothing to deduct"
            message="None of the ingredients came from your inventory. Confirm to log the meal."
          />
        )}
        {SECTIONS.map(({ kind, heading }) => {
          const sectionRows = rows.filter(row => row.kind === kind);
          if (sectionRows.length === 0) return null;
          return (
            <View key={kind}>
              {heading && (
                <>
                  <SectionHeading title={heading.title} />
                  <Text variant="caption" color="textMuted" className="-mt-1.5 pb-2.5">
                    {heading.hint}
                  </Text>
                </>
              )}
              <CardList>
                {sectionRows.map(row => (
                  <DeductionEditor
                    key={row.item.id}
                    row={row}
                    input={getInput(row)}
                    onChange={input => setEditsByItemId({ ...editsByItemId, [row.item.id]: input })}
                  />
                ))}
              </CardList>
            </View>
          );
        })}
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasChanges={Object.keys(editsByItemId).length > 0}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
