import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { useToday } from '../../contexts/TodayContext';
import {
  filterInventory,
  groupInventory,
  isUseSoon,
  NO_INVENTORY_FILTERS,
  sortInventory,
  type InventorySort,
} from '../../domain/inventory/inventoryView';
import type { InventoryItem } from '../../domain/inventory/item';
import type { Option } from '../../utils/labels';
import { formatCount } from '../../utils/text';
import { PendingCaptures } from '../capture/PendingCaptures';
import { AddButton } from './AddButton';
import { InventoryFilterBar } from './InventoryFilterBar';
import { InventoryList } from './InventoryList';

const SORT_OPTIONS: Option<InventorySort>[] = [
  { value: 'use_soon', label: 'Use soon first' },
  { value: 'name', label: 'Name, A to Z' },
];

export function StockedInventory({ items }: { items: InventoryItem[] }) {
  const today = useToday();
  const [filters, setFilters] = useState(NO_INVENTORY_FILTERS);
  const [sort, setSort] = useState<InventorySort>('use_soon');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const appliedFilters = useDeferredValue(filters);
  const entries = useMemo(() => sortInventory(items, sort, today), [items, sort, today]);
  const groups = useMemo(
    () => groupInventory(filterInventory(entries, appliedFilters), sort),
    [entries, appliedFilters, sort],
  );
  const useSoonCount = entries.filter(isUseSoon).length;

  const header = (
    <>
      <ScreenTitle
        title="Inventory"
        subtitle={
          <>
            {formatCount(items.length, 'item')}
            {useSoonCount > 0 && ' · '}
            {useSoonCount > 0 && (
              <Text variant="caption" font="bold" color="warning">
                {useSoonCount} to use soon
              </Text>
            )}
          </>
        }
        actions={
          <IconButton icon={ArrowUpDown} label="Sort" onPress={() => setIsSortSheetOpen(true)} />
        }
      />
      <PendingCaptures />
      <InventoryFilterBar filters={filters} onChange={setFilters} />
    </>
  );

  const emptyState = (
    <EmptyState
      artwork="magnifying-glass-tilted-left"
      title="Nothing matches"
      message="Try another word, or clear the filters."
    >
      <Button
        label="Show everything"
        variant="secondary"
        isCompact
        className="self-center"
        onPress={() => setFilters(NO_INVENTORY_FILTERS)}
      />
    </EmptyState>
  );

  return (
    <>
      <InventoryList groups={groups} header={header} emptyState={emptyState} />
      <AddButton />
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort"
          options={SORT_OPTIONS}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
}
