import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useReceiptPhoto } from '../../hooks/capture/useReceiptPhoto';
import { useRequiredPermission } from '../../hooks/capture/useRequiredPermission';
import { STATUS_BAR_STYLES } from '../../navigation/statusBar';
import type { StackScreenProps } from '../../navigation/types';
import { useScheme } from '../../theme/ThemeScope';
import { ReceiptCamera } from './ReceiptCamera';

export function ReceiptCaptureScreen({ navigation }: StackScreenProps<'ReceiptCapture'>) {
  const permission = useRequiredPermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { isPending, queuePhoto, pickPhoto } = useReceiptPhoto(captureId => {
    if (navigation.isFocused()) navigation.replace('Review', { captureId });
  });

  const isCameraShown = permission.status === 'granted' && !hasCameraFailed;
  const appScheme = useScheme();

  useEffect(() => {
    navigation.setOptions({
      statusBarStyle: STATUS_BAR_STYLES[isCameraShown ? 'dark' : appScheme],
    });
  }, [navigation, isCameraShown, appScheme]);

  if (isCameraShown) {
    return (
      <ReceiptCamera
        isBusy={isPending}
        onTakePhoto={queuePhoto}
        onPickPhoto={pickPhoto}
        onError={() => setHasCameraFailed(true)}
      />
    );
  }

  const libraryButton = (
    <Button label="Choose from library" icon={Images} isLoading={isPending} onPress={pickPhoto} />
  );
  return (
    <Screen>
      <TopBar dismissal="close" />
      <ScreenScrollView>
        {permission.status === undefined && <LoadingState label="Opening the camera" />}
        {permission.status === 'denied' && (
          <EmptyState
            artwork="camera"
            title="Camera access is off"
            message="Allow the camera in your phone’s settings to scan a receipt, or choose a photo you’ve already taken."
          >
            {libraryButton}
            <Button
              label="Open settings"
              icon={Settings}
              variant="secondary"
              onPress={permission.openSettings}
            />
          </EmptyState>
        )}
        {permission.status === 'granted' && (
          <EmptyState
            artwork="camera"
            title="The camera didn’t start"
            message="Another app may be using it. Try again, or choose a photo you’ve already taken."
          >
            {libraryButton}
            <Button label="Retry" variant="secondary" onPress={() => setHasCameraFailed(false)} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
