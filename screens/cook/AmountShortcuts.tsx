import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { ProposedDeduction } from '../../domain/cooking/deductionPreview';
import type { Formatter } from '../../utils/formatter';
import { createInput, getInputUnit, type AmountInput } from './amountInput';

const SHARES = [
  { label: '¼', spokenLabel: 'A quarter', share: 0.25 },
  { label: '½', spokenLabel: 'Half', share: 0.5 },
  { label: 'All', spokenLabel: 'All', share: 1 },
];

interface AmountShortcutsProps {
  row: ProposedDeduction;
  input: AmountInput;
  onChange: (input: AmountInput) => void;
}

/** One-tap amounts for a row without a default. A second tap clears the amount. */
export function AmountShortcuts({ row, input, onChange }: AmountShortcutsProps) {
  const formatter = useFormatter();
  const { item, recipeAmount } = row;
  const unit = getInputUnit(row, formatter);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="caption" color="textMuted" className="shrink">
        {recipeAmount ? `Recipe: ${formatter.formatAmount(recipeAmount)}` : 'Recipe: to taste'}
      </Text>
      <View className="max-w-full flex-row flex-wrap gap-x-1">
        {listShortcuts(row, formatter).map(({ label, spokenLabel, amount }) => {
          const shortcutInput = createInput(amount, unit, formatter);
          const isSelected = input.text === shortcutInput.text;
          return (
            <Chip
              key={label}
              label={label}
              accessibleName={`${spokenLabel} of ${item.name}`}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? createInput(null, unit, formatter) : shortcutInput)
              }
            />
          );
        })}
      </View>
    </View>
  );
}

function listShortcuts({ item, estimatedAmount }: ProposedDeduction, formatter: Formatter) {
  const shareShortcuts = SHARES.map(({ share, ...labels }) => ({
    ...labels,
    amount: { quantity: item.quantity * share, unit: item.unit },
  }));
  if (!estimatedAmount) return shareShortcuts;
  const label = `About ${formatter.formatAmount(estimatedAmount)}`;
  return [{ label, spokenLabel: label, amount: estimatedAmount }, ...shareShortcuts];
}
