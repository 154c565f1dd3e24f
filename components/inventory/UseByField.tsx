import Snowflake from 'lucide-react-native/icons/snowflake';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useFormatter } from '../../contexts/FormatterContext';
import { PROPOSED_USE_BY, proposeFormUseBy } from '../../domain/inventory/itemForm';
import { isFreezerMove } from '../../domain/inventory/proposals';
import { getDefaultShelfLifeDays } from '../../domain/inventory/urgency';
import type { ItemForm } from '../../hooks/inventory/useItemForm';
import { addDays } from '../../shared/dates';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Chip, ChipRow } from '../Chip';
import { DateField } from '../DateField';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '1 month', dayCount: 30 },
];

export function UseByField({ form }: { form: ItemForm }) {
  const { formatDate } = useFormatter();
  const [name, category, location, purchasedAt, fieldValue] = useWatch({
    control: form.control,
    name: ['name', 'category', 'location', 'purchasedAt', 'useBy'],
  });
  const { today, storedItem } = form.context;
  const proposedUseBy = proposeFormUseBy({ name, category, location, purchasedAt }, form.context);
  const isProposed = fieldValue === PROPOSED_USE_BY;
  const useBy = isProposed ? proposedUseBy : fieldValue;
  const keepsDateAfterMove =
    storedItem !== null &&
    isFreezerMove(storedItem.location, location) &&
    fieldValue === storedItem.useBy;
  const setUseBy = (value: string | null) => form.setField('useBy', value);

  return (
    <View className="gap-1.5">
      <DateField
        label="Use by"
        value={useBy}
        onChange={setUseBy}
        trailing={isProposed && useBy !== null && <Badge label="Estimate" />}
        hint={
          useBy === null
            ? `Without a date, we count ${getDefaultShelfLifeDays({ category, location })} days from purchase.`
            : undefined
        }
      />
      {keepsDateAfterMove && proposedUseBy !== null && (
        <Banner
          tone="primary"
          icon={Snowflake}
          message={`${location === 'freezer' ? 'Frozen today, it keeps' : 'Once thawed, it keeps'} until about ${formatDate(proposedUseBy)}.`}
          action={{ label: 'Use that date', onPress: () => setUseBy(PROPOSED_USE_BY) }}
        />
      )}
      <ChipRow>
        {SHORTCUTS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            kind="radio"
            label={label}
            isSelected={fieldValue === addDays(today, dayCount)}
            onPress={() => setUseBy(addDays(today, dayCount))}
          />
        ))}
        <Chip
          kind="radio"
          label="No date"
          isSelected={fieldValue === null}
          onPress={() => setUseBy(null)}
        />
      </ChipRow>
    </View>
  );
}
