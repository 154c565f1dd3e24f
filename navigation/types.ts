import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './routes/accountRoutes';
import type { CaptureParamList } from './routes/captureRoutes';
import type { InventoryParamList } from './routes/inventoryRoutes';
import type { OwnRecipeParamList } from './routes/ownRecipeRoutes';
import type { PlanParamList } from './routes/planRoutes';
import type { RecipeParamList } from './routes/recipeRoutes';

export type TabParamList = {
  Inventory: undefined;
  Recipes: undefined;
  Plan: { section: 'week' | 'shopping' } | undefined;
  Savings: undefined;
  Settings: undefined;
};

export type RootStackParamList = AccountParamList &
  CaptureParamList &
  InventoryParamList &
  OwnRecipeParamList &
  PlanParamList &
  RecipeParamList & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
  };

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
