import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { MAX_MINUTES_OPTIONS } from '../../domain/preferences';
import type { RecipeFilters } from '../../domain/recipes/filters';
import { MEAL_TYPES, SEASONS } from '../../shared/enums';
import { MEAL_TYPE_LABELS, SEASON_LABELS, toOptions, type Option } from '../../utils/labels';
import { CuisineChip } from './CuisineChip';

const TIME_OPTIONS = MAX_MINUTES_OPTIONS.map(value => ({
  value,
  label: value === null ? 'Any time' : `≤ ${value} min`,
}));
const SEASON_OPTIONS = [...toOptions(SEASONS, SEASON_LABELS), { value: null, label: 'Any season' }];
const MEAL_OPTIONS = [
  ...toOptions(MEAL_TYPES, MEAL_TYPE_LABELS),
  { value: null, label: 'Any meal' },
];

interface FilterChipsProps {
  filters: RecipeFilters;
  onChange: (changes: Partial<RecipeFilters>) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  return (
    <ChipRow>
      <MenuChip<number>
        name="Time"
        options={TIME_OPTIONS}
        value={filters.maxMinutes}
        onChange={maxMinutes => onChange({ maxMinutes })}
      />
      <MenuChip
        name="Season"
        options={SEASON_OPTIONS}
        value={filters.season}
        onChange={season => onChange({ season })}
      />
      <MenuChip
        name="Meal"
        options={MEAL_OPTIONS}
        value={filters.mealType}
        onChange={mealType => onChange({ mealType })}
      />
      <CuisineChip cuisines={filters.cuisines} onChange={cuisines => onChange({ cuisines })} />
    </ChipRow>
  );
}

interface MenuChipProps<Value> {
  name: string;
  options: readonly Option<Value | null>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function MenuChip<Value>({ name, options, value, onChange }: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label ?? name;
  return (
    <>
      <Chip
        kind="menu"
        label={value === null ? name : valueLabel}
        accessibleName={`${name}: ${valueLabel}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
