import { ItemEditorScreen } from '../../screens/inventory/ItemEditorScreen';
import { Stack } from '../stack';

export type InventoryParamList = {
  /** Without `itemId` the editor adds an item. */
  ItemEditor: { itemId: string } | undefined;
};

export const inventoryRoutes = <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />;
