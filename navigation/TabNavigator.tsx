import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AppTabBar } from './AppTabBar';
import { renderDeferredBoundary, renderScreenBoundary } from './ScreenBoundary';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={props => <AppTabBar {...props} />}
      screenLayout={renderDeferredBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Inventory" component={InventoryScreen} layout={renderScreenBoundary} />
      <Tabs.Screen name="Recipes" component={RecipesScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Savings" component={SavingsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
