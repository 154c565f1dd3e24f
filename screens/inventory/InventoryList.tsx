import { useCallback, useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { useListProps } from '../../components/useListProps';
import type { InventoryGroup } from '../../domain/inventory/inventoryView';
import type { InventoryItem } from '../../domain/inventory/item';
import { useRemoveItem } from '../../hooks/inventory/useItemActions';
import { useStackNavigation } from '../../navigation/stack';
import { LOCATION_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/text';
import { ADD_BUTTON_SIZE } from './AddButton';
import { InventoryRow } from './InventoryRow';

type Row =
  | { key: string; group: InventoryGroup }
  | { key: string; item: InventoryItem; isFirst: boolean; isLast: boolean };

interface InventoryListProps {
  groups: InventoryGroup[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function InventoryList({ groups, header, emptyState }: InventoryListProps) {
  const navigation = useStackNavigation();
  const { run: removeItem } = useRemoveItem();
  const rows = useMemo(() => groups.flatMap(toRows), [groups]);
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemEditor', { itemId }),
    [navigation],
  );
  const deleteItem = useCallback(
    (itemId: string) => removeItem({ itemId, outcome: null }),
    [removeItem],
  );

  return (
    <FlatList
      {...useListProps(ADD_BUTTON_SIZE)}
      data={rows}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row }) =>
        'group' in row ? (
          <SectionHeading
            title={LOCATION_LABELS[row.group.location]}
            detail={formatCount(row.group.items.length, 'item')}
          />
        ) : (
          <InventoryRow
            item={row.item}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onOpen={openItem}
            onDelete={deleteItem}
          />
        )
      }
    />
  );
}

function toRows(group: InventoryGroup): Row[] {
  const { location, items } = group;
  const itemRows = items.map((item, index) => ({
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ key: location, group }, ...itemRows];
}
