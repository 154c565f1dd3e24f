import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './contexts/ServicesContext';
import { useStartup } from './hooks/useStartup';
import { AppShell } from './navigation/AppShell';
import { FailureScreen } from './screens/startup/FailureScreen';
import type { AppDependencies } from './services/appServices';

export function App(dependencies: AppDependencies) {
  const { state, retryStartup } = useStartup(dependencies);
  const { launchScreen } = dependencies.deviceServices;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {state.status === 'failed' && (
          <FailureScreen
            failure={state.isAppOutdated ? 'outdated' : 'database'}
            launchScreen={launchScreen}
            onRetry={retryStartup}
          />
        )}
        {state.status === 'ready' && (
          <ErrorBoundary
            fallback={
              <FailureScreen failure="crash" launchScreen={launchScreen} onRetry={retryStartup} />
            }
          >
            <ServicesContext value={state.services}>
              <QueryClientProvider client={state.queryClient}>
                <AppShell />
              </QueryClientProvider>
            </ServicesContext>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
