import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function InventoryScreen() {
  return (
    <Screen>
      <ScreenTitle title="Inventory" />
    </Screen>
  );
}
