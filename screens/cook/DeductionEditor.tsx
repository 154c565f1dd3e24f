import clsx from 'clsx';
import { View } from 'react-native';
import { ArtworkTile } from '../../components/Artwork';
import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useFormatter } from '../../contexts/FormatterContext';
import { deductFromItem } from '../../domain/cooking/deduction';
import type { DeductionRow } from '../../domain/cooking/deductionPreview';
import { getFoodArtwork } from '../../utils/foodArtwork';
import type { Formatter } from '../../utils/formatter';
import { UNIT_LABELS } from '../../utils/labels';
import { createInput, getInputUnit, parseInput, type AmountInput } from './amountInput';

const SHORTCUTS = [
  { label: '¼', spokenLabel: 'A quarter', share: 0.25 },
  { label: '½', spokenLabel: 'Half', share: 0.5 },
  { label: 'All', spokenLabel: 'All', share: 1 },
];

interface DeductionEditorProps {
  row: DeductionRow;
  input: AmountInput;
  onChange: (input: AmountInput) => void;
}

/** One item of the preview, with the amount to take from it. */
export function DeductionEditor({ row, input, onChange }: DeductionEditorProps) {
  const formatter = useFormatter();
  const { item, kind, recipeAmount } = row;
  const unit = getInputUnit(row, formatter);

  return (
    <View className="gap-1 px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <ArtworkTile name={getFoodArtwork(item.name, item.category)} />
        <View className="min-w-[30%] flex-1">
          <Text variant="label">{item.name}</Text>
          <Text variant="caption" color="textMuted">
            {describeRemainder(row, input, formatter)}
          </Text>
        </View>
        <View
          className={clsx(
            'min-h-11 flex-row items-center gap-1 rounded-tile border bg-background px-2.5',
            input.isValid ? 'border-border' : 'border-danger',
          )}
        >
          <TextInput
            aria-label={`${item.name} used, in ${UNIT_LABELS[unit]}`}
            value={input.text}
            onChangeText={text => onChange(parseInput(text, unit, formatter))}
            placeholder="0"
            inputMode="decimal"
            maxLength={9}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            style={{ flex: 0, flexBasis: 52, width: 52, textAlign: 'right', paddingVertical: 10 }}
          />
          <Text variant="caption" color="textMuted" font="semibold">
            {UNIT_LABELS[unit]}
          </Text>
        </View>
      </View>
      {!input.isValid && (
        <Text role="alert" aria-live="polite" variant="caption" font="semibold" color="danger">
          Enter just a number, such as 150.
        </Text>
      )}
      {kind !== 'measured' && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" color="textMuted" className="shrink">
            {recipeAmount ? `Recipe: ${formatter.formatAmount(recipeAmount)}` : 'Recipe: to taste'}
          </Text>
          <ChipGroup>
            {SHORTCUTS.map(({ label, spokenLabel, share }) => {
              const amount = { quantity: item.quantity * share, unit: item.unit };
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
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

function describeRemainder({ item }: DeductionRow, input: AmountInput, formatter: Formatter) {
  const stockText = formatter.formatAmount(item);
  const change = input.amount && deductFromItem(item, input.amount);
  if (!change) return `${stockText} in stock`;
  if (!change.nextItem) return `Uses all ${stockText}`;
  return `Leaves ${formatter.formatAmount(change.nextItem)}`;
}
