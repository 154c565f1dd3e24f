import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Suspense, useMemo } from 'react';
import { useIsOnboardingCompleted } from '../hooks/useIsOnboardingCompleted';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useColors, useScheme } from '../theme/ThemeScope';
import { BackgroundTasks } from './BackgroundTasks';
import { accountRoutes } from './routes/accountRoutes';
import { captureRoutes } from './routes/captureRoutes';
import { inventoryRoutes } from './routes/inventoryRoutes';
import { ownRecipeRoutes } from './routes/ownRecipeRoutes';
import { planRoutes } from './routes/planRoutes';
import { recipeRoutes } from './routes/recipeRoutes';
import { renderScreenBoundary } from './ScreenBoundary';
import { Stack } from './stack';
import { STATUS_BAR_STYLES } from './statusBar';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const isOnboardingCompleted = useIsOnboardingCompleted();
  const scheme = useScheme();
  const isDark = scheme === 'dark';
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenBoundary}
        screenOptions={{ headerShown: false, statusBarStyle: STATUS_BAR_STYLES[scheme] }}
      >
        {isOnboardingCompleted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {inventoryRoutes}
            {captureRoutes}
            {recipeRoutes}
            {ownRecipeRoutes}
            {planRoutes}
            {accountRoutes}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {isOnboardingCompleted && (
        <Suspense>
          <BackgroundTasks />
        </Suspense>
      )}
    </NavigationContainer>
  );
}
