import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../media';
import { toFileUri } from './fileUri';

export function CameraView({ ref, isActive, isTorchOn, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  // The default container on iOS is HEIC, which the server does not decode.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // Android rejects any torch mode, even `off`, while the camera is stopped or has no torch.
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { uri: toFileUri(filePath), mimeType: 'image/jpeg' };
    },
  }));

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={isActive && isTorchAvailable ? torchMode : undefined}
      // The accelerometer gives no reliable orientation for a phone held flat over a receipt.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsTorchAvailable(false)}
      onError={onError}
    />
  );
}
