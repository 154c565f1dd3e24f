import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useListProps } from '../../components/useListProps';
import type { ShoppingView } from '../../domain/shopping/listView';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { useRemoveEntries, useToggleTick } from '../../hooks/shopping/useListActions';
import { CATEGORY_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/text';
import { BoughtActions } from './BoughtActions';
import { ShoppingRow } from './ShoppingRow';

type Row =
  | { key: string; title: string; entryCount: number }
  | { key: string; entry: ShoppingEntry; isFirst: boolean; isLast: boolean };

interface ShoppingListProps {
  view: ShoppingView;
  isRestricted: (name: string) => boolean;
  header: ReactElement;
}

export function ShoppingList({ view, isRestricted, header }: ShoppingListProps) {
  const { run: toggleTick } = useToggleTick();
  const { run: removeEntries } = useRemoveEntries();
  const { groups, boughtEntries } = view;
  const rows = useMemo(
    () => [
      ...groups.flatMap(({ category, entries }) => toRows(CATEGORY_LABELS[category], entries)),
      ...toRows('Bought', boughtEntries),
    ],
    [groups, boughtEntries],
  );

  return (
    <FlatList
      {...useListProps()}
      data={rows}
      initialNumToRender={16}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          isDense
          artwork="shopping-cart"
          accents={['lemon', 'milk-carton', 'baguette-bread', 'avocado']}
          title="Your list is empty"
          message="Add to it here, or from a recipe."
        />
      }
      ListFooterComponent={
        boughtEntries.length > 0 ? <BoughtActions boughtEntries={boughtEntries} /> : undefined
      }
      renderItem={({ item: row }) =>
        'title' in row ? (
          <SectionHeading title={row.title} detail={formatCount(row.entryCount, 'item')} />
        ) : (
          <ShoppingRow
            entry={row.entry}
            isRestricted={isRestricted(row.entry.name)}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onToggle={toggleTick}
            onRemove={removeEntries}
          />
        )
      }
    />
  );
}

function toRows(title: string, entries: readonly ShoppingEntry[]): Row[] {
  if (entries.length === 0) return [];
  const entryRows = entries.map((entry, index) => ({
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ key: title, title, entryCount: entries.length }, ...entryRows];
}
