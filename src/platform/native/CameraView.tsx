import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraController,
  type CameraRef,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../media';
import { toFileUri } from './fileUri';
import { runDiskWrite } from './storageFull';

export function CameraView({ ref, isActive, isTorchOn, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [runningController, setRunningController] = useState<CameraController>();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await runDiskWrite(() =>
          photoOutput.capturePhotoToFile({ flashMode: 'off' }, {}),
        );
        return toFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  // The `torchMode` prop is not used: it reports a torch failure, which Android raises whenever the
  // session is not running, through `onError`, and the screen would then close a working camera.
  useEffect(() => {
    if (runningController?.device.hasTorch) {
      runningController
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn(`Setting isTorchOn=${isTorchOn} failed`, error));
    }
  }, [runningController, isTorchOn]);

  function handleStarted() {
    const controller = cameraRef.current?.controller;
    setRunningController(controller);
    onReady({ hasTorch: controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // Android's default SurfaceView cannot be clipped to rounded corners or faded with a screen.
      implementationMode="compatible"
      // The phone lies flat above a hand, where the accelerometer cannot tell which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setRunningController(undefined)}
      onError={onError}
    />
  );
}
