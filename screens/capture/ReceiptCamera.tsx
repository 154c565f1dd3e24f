import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useDevice } from '../../contexts/ServicesContext';
import { useIsAppActive } from '../../hooks/capture/useIsAppActive';
import type { CameraHandle, TemporaryFile } from '../../platform/media';
import { ThemeScope } from '../../theme/ThemeScope';
import { FramingGuide } from './FramingGuide';
import { ShutterButton } from './ShutterButton';

interface ReceiptCameraProps {
  isBusy: boolean;
  onTakePhoto: (takePhoto: () => Promise<TemporaryFile>) => void;
  onPickPhoto: () => void;
  onError: () => void;
}

export function ReceiptCamera({ isBusy, onTakePhoto, onPickPhoto, onError }: ReceiptCameraProps) {
  const { CameraView, haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const handleReady = useCallback((capabilities: { hasTorch: boolean }) => {
    setIsReady(true);
    setHasTorch(capabilities.hasTorch);
  }, []);

  function takePhoto() {
    const camera = cameraRef.current;
    if (!camera) return;
    haptics.play('impact');
    onTakePhoto(() => camera.takePhoto());
  }

  return (
    <ThemeScope scheme="dark">
      <Screen>
        <TopBar
          dismissal="close"
          center={
            <Text
              role="heading"
              variant="cardTitle"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              Scan receipt
            </Text>
          }
        />
        <View className="mx-3 mt-2 flex-1 overflow-hidden rounded-sheet bg-black">
          <CameraView
            ref={cameraRef}
            isActive={isFocused && isAppActive}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={onError}
          />
          <FramingGuide />
        </View>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
          className="px-5 py-3 text-center"
        >
          Fit every line in the frame.
        </Text>
        <View
          className="flex-row items-center justify-between px-8"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <IconButton
            icon={Images}
            label="Choose from library"
            variant="outlined"
            isDisabled={isBusy}
            onPress={onPickPhoto}
          />
          <ShutterButton isBusy={isBusy} isDisabled={!isReady} onPress={takePhoto} />
          <View className="w-[54px]">
            {hasTorch && (
              <IconButton
                icon={isTorchOn ? Flashlight : FlashlightOff}
                label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
                color={isTorchOn ? 'primary' : 'text'}
                variant="outlined"
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </View>
      </Screen>
    </ThemeScope>
  );
}
