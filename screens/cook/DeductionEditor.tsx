import clsx from 'clsx';
import { View } from 'react-native';
import { ArtworkTile } from '../../components/Artwork';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useFormatter } from '../../contexts/FormatterContext';
import { deductFromItem } from '../../domain/cooking/deduction';
import type { ProposedDeduction } from '../../domain/cooking/deductionPreview';
import { getFoodArtwork } from '../../utils/foodArtwork';
import type { Formatter } from '../../utils/formatter';
import { UNIT_LABELS } from '../../utils/labels';
import { preventWrapping } from '../../utils/text';
import { getInputUnit, parseInput, type AmountInput } from './amountInput';
import { AmountShortcuts } from './AmountShortcuts';

interface DeductionEditorProps {
  row: ProposedDeduction;
  input: AmountInput;
  onChange: (input: AmountInput) => void;
}

/** One item of the preview, with the amount to take from it. */
export function DeductionEditor({ row, input, onChange }: DeductionEditorProps) {
  const formatter = useFormatter();
  const isStacked = useIsLargeText();
  const { item, kind } = row;
  const unit = getInputUnit(row, formatter);

  return (
    <View className="gap-1 px-3.5 py-2.5">
      <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-3'}>
        {!isStacked && <ArtworkTile name={getFoodArtwork(item.name, item.category)} />}
        <View className={clsx(!isStacked && 'flex-1')}>
          <Text variant="label">{item.name}</Text>
          <Text variant="caption" color="textMuted">
            {describeRemainder(row, input, formatter)}
          </Text>
        </View>
        <View
          className={clsx(
            'min-h-11 flex-row items-center gap-1 rounded-tile border bg-background px-2',
            !isStacked && 'w-[88px]',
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
            selectTextOnFocus
            style={{ textAlign: 'right', paddingVertical: 10 }}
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
      {kind !== 'measured' && <AmountShortcuts row={row} input={input} onChange={onChange} />}
    </View>
  );
}

function describeRemainder({ item }: ProposedDeduction, input: AmountInput, formatter: Formatter) {
  const stockText = preventWrapping(formatter.formatAmount(item));
  const change = input.amount && deductFromItem(item, input.amount);
  if (!change) return `${stockText} in stock`;
  if (!change.nextItem) return `Uses all ${stockText}`;
  return `Leaves ${preventWrapping(formatter.formatAmount(change.nextItem))}`;
}
