import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { NO_INVENTORY_FILTERS, type InventoryFilters } from '../../domain/inventory/inventoryView';
import { CATEGORIES } from '../../shared/enums';
import { CATEGORY_LABELS, LOCATION_LABELS, toOptions } from '../../utils/labels';

const LOCATION_CHIPS = ['fridge', 'pantry', 'freezer'] as const;
const CATEGORY_OPTIONS = [
  { value: null, label: 'Any category' },
  ...toOptions(CATEGORIES, CATEGORY_LABELS),
];

interface InventoryFilterBarProps {
  filters: InventoryFilters;
  onChange: (filters: InventoryFilters) => void;
}

export function InventoryFilterBar({ filters, onChange }: InventoryFilterBarProps) {
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const { query, location, category, isUseSoon } = filters;

  return (
    <View className="gap-2">
      <SearchField
        placeholder="Search your food"
        value={query}
        onChangeText={text => onChange({ ...filters, query: text })}
      />
      <ChipRow>
        <Chip
          label="All"
          isSelected={location === null && category === null && !isUseSoon}
          onPress={() => onChange({ ...NO_INVENTORY_FILTERS, query })}
        />
        <Chip
          label="Use soon"
          icon={Clock}
          isSelected={isUseSoon}
          onPress={() => onChange({ ...filters, isUseSoon: !isUseSoon })}
        />
        {LOCATION_CHIPS.map(value => (
          <Chip
            key={value}
            label={LOCATION_LABELS[value]}
            isSelected={location === value}
            onPress={() => onChange({ ...filters, location: location === value ? null : value })}
          />
        ))}
        <Chip
          kind="menu"
          label={category ? CATEGORY_LABELS[category] : 'Category'}
          isSelected={category !== null}
          onPress={() => setIsCategorySheetOpen(true)}
        />
      </ChipRow>
      {isCategorySheetOpen && (
        <OptionSheet
          title="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={value => onChange({ ...filters, category: value })}
          onClose={() => setIsCategorySheetOpen(false)}
        />
      )}
    </View>
  );
}
