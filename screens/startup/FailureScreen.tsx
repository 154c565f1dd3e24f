import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import type { LaunchScreen } from '../../platform/system';
import { ThemeScope } from '../../theme/ThemeScope';

const TEXTS = {
  crash: { title: 'Something went wrong', message: 'Everything you saved is still on this phone.' },
  database: {
    title: 'Your pantry didn’t open',
    message: 'Nothing has been deleted. Check that your phone has some free space, then try again.',
  },
  outdated: {
    title: 'Update Stillgood',
    message:
      'Your pantry was saved by a newer version. Nothing has been deleted: update the app to open it.',
  },
};

interface FailureScreenProps {
  failure: keyof typeof TEXTS;
  launchScreen: LaunchScreen;
  onRetry: () => void;
}

/** Shown instead of the app, so it depends on no provider and no stored setting. */
export function FailureScreen({ failure, launchScreen, onRetry }: FailureScreenProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    void launchScreen.hide();
  }, [launchScreen]);

  return (
    <ThemeScope scheme={scheme}>
      <Screen>
        <ScreenScrollView>
          <EmptyState artwork="toolbox" {...TEXTS[failure]}>
            <Button label="Retry" onPress={onRetry} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </ThemeScope>
  );
}
