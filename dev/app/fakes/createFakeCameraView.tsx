import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CameraViewProps } from '../../../src/platform';
import type { ScenarioStore } from './scenario';

/** A camera whose live view is the image at `sceneUri`. */
export function createFakeCameraView(
  scenario: ScenarioStore,
  sceneUri: string,
  takePhoto: () => Promise<string>,
) {
  return function FakeCameraView({ ref, isActive, onReady, onError, style }: CameraViewProps) {
    const behavior = useStore(scenario, state => state.cameraView);
    useImperativeHandle(ref, () => ({ takePhoto }), []);

    const reportStart = useEffectEvent(() =>
      behavior === 'failing'
        ? onError(new Error('The camera did not start because scenario.cameraView=failing'))
        : onReady({ hasTorch: true }),
    );
    useEffect(() => {
      if (isActive) {
        reportStart();
      }
    }, [behavior, isActive]);

    if (behavior === 'render_error') {
      throw new Error('The camera view threw because scenario.cameraView=render_error');
    }
    return (
      <View style={style}>
        <Image source={{ uri: sceneUri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      </View>
    );
  };
}
