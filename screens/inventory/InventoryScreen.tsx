import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useInventoryItems } from '../../hooks/inventory/useInventoryItems';
import { PendingCaptures } from '../capture/PendingCaptures';
import { AddMethods } from './AddMethods';
import { StockedInventory } from './StockedInventory';

export function InventoryScreen() {
  const items = useInventoryItems();
  return (
    <Screen>{items.length > 0 ? <StockedInventory items={items} /> : <EmptyInventory />}</Screen>
  );
}

function EmptyInventory() {
  return (
    <ScreenScrollView>
      <ScreenTitle title="Inventory" />
      <PendingCaptures />
      <EmptyState
        isDense
        artwork="basket"
        accents={['carrot', 'leafy-green', 'baguette-bread', 'tomato']}
        title="Your pantry is empty"
        message="Add what you have and see what you can cook tonight."
      >
        <AddMethods />
      </EmptyState>
    </ScreenScrollView>
  );
}
