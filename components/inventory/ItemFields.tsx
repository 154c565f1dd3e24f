import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useFormatter } from '../../contexts/FormatterContext';
import type { ItemForm } from '../../hooks/inventory/useItemForm';
import { CATEGORIES, LOCATIONS } from '../../shared/enums';
import { INPUT_UNITS } from '../../shared/units';
import { CATEGORY_LABELS, LOCATION_LABELS, toOptions, UNIT_LABELS } from '../../utils/labels';
import { DateField } from '../DateField';
import { FieldPair } from '../Field';
import { FormTextField } from '../FormTextField';
import { QUANTITY_KEYBOARD } from '../keyboards';
import { SelectField } from '../SelectField';
import { NameField } from './NameField';
import { UseByField } from './UseByField';

const UNIT_OPTIONS = toOptions(INPUT_UNITS, UNIT_LABELS);
const LOCATION_OPTIONS = toOptions(LOCATIONS, LOCATION_LABELS);
const CATEGORY_OPTIONS = toOptions(CATEGORIES, CATEGORY_LABELS);

/** The fields of an item, for the Item Editor and for a line under review. */
export function ItemFields({ form, autoFocus = false }: { form: ItemForm; autoFocus?: boolean }) {
  const { control, setField, markUserSet } = form;
  const { formatMoney } = useFormatter();
  const [unit, location, category, purchasedAt] = useWatch({
    control,
    name: ['unit', 'location', 'category', 'purchasedAt'],
  });

  return (
    <View className="gap-4">
      <NameField form={form} autoFocus={autoFocus} />
      <FieldPair>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          keyboardType={QUANTITY_KEYBOARD}
          selectTextOnFocus
          onChangeText={() => markUserSet('amount')}
        />
        <SelectField
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={value => {
            markUserSet('amount');
            setField('unit', value);
          }}
        />
      </FieldPair>
      <FieldPair>
        <SelectField
          label="Location"
          options={LOCATION_OPTIONS}
          value={location}
          onChange={value => {
            markUserSet('location');
            setField('location', value);
          }}
        />
        <SelectField
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={value => {
            markUserSet('category');
            setField('category', value);
          }}
        />
      </FieldPair>
      <UseByField form={form} />
      <FieldPair>
        <DateField
          label="Bought"
          value={purchasedAt}
          maximumDate={form.context.today}
          onChange={date => setField('purchasedAt', date)}
        />
        <FormTextField
          control={control}
          name="price"
          label="Price paid"
          placeholder={formatMoney(0)}
          hint="Optional, for Savings"
          keyboardType="decimal-pad"
        />
      </FieldPair>
    </View>
  );
}
