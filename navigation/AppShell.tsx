import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ToastProvider } from '../components/ToastProvider';
import { FormatterProvider } from '../contexts/FormatterContext';
import { useDevice } from '../contexts/ServicesContext';
import { TodayProvider } from '../contexts/TodayContext';
import { useDisplaySettings } from '../hooks/useSetting';
import { ThemeScope } from '../theme/ThemeScope';
import { RootNavigator } from './RootNavigator';

/** Applies the stored display settings around the navigator. */
export function AppShell() {
  const { theming, launchScreen } = useDevice();
  const { theme, unitSystem } = useDisplaySettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    theming.setPreference(theme);
  }, [theming, theme]);

  useEffect(() => {
    void launchScreen.hide();
  }, [launchScreen]);

  return (
    <ThemeScope scheme={scheme}>
      <TodayProvider>
        <FormatterProvider unitSystem={unitSystem}>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </FormatterProvider>
      </TodayProvider>
    </ThemeScope>
  );
}
