import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type ImageSourcePropType,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../../assets/icons/Icon';
import { sizes, spacing } from '../../../theme';
import type { Rectangle, Size } from '../../../types';
import { Tag } from '../../ui/Tag/Tag';
import { styles } from './BeforeAfterSlider.style';
import { INITIAL_POSITION, useSliderGestures, type Zoom } from './useSliderGestures';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_PERCENT = 10;
const HANDLE_EDGE_DISTANCE = sizes.touchTarget / 2 + spacing.xs;

interface SliderSide {
  source: ImageSourcePropType;
  label: string;
}

interface ZoomedImageProps {
  testID: string;
  source: ImageSourcePropType;
  layout: Size | Rectangle;
  zoom: SharedValue<Zoom>;
}

function ZoomedImage({ testID, source, layout, zoom }: ZoomedImageProps) {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, zoomStyle]}>
      <Image
        source={source}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.image, layout]}
      />
    </Animated.View>
  );
}

interface BeforeAfterSliderProps {
  /** Shown left of the divider. */
  before: SliderSide;
  after: SliderSide;
  label: string;
  viewport: Size;
  /** Where both images are drawn. By default they cover the viewport. */
  imageLayout?: Rectangle;
  /** The labels' distance from the bottom edge. By default they are at the top. */
  labelBottom?: number;
  isZoomable?: boolean;
}

export function BeforeAfterSlider({
  before,
  after,
  label,
  viewport,
  imageLayout,
  labelBottom,
  isZoomable = false,
}: BeforeAfterSliderProps) {
  const { t } = useTranslation();
  // For screen readers only. It changes when a drag ends, so the drag itself renders nothing.
  const [percent, setPercent] = useState(INITIAL_POSITION * 100);
  const { gesture, position, zoom } = useSliderGestures({
    viewport,
    isZoomable,
    onDragEnd: endPosition => setPercent(Math.round(endPosition * 100)),
  });
  const { width } = viewport;

  // The clip and its content move in opposite directions, so that no frame needs a new layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * width }],
  }));
  const clippedContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - position.get()) * width }],
  }));
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clamp(
          position.get() * width,
          HANDLE_EDGE_DISTANCE,
          width - HANDLE_EDGE_DISTANCE,
        ),
      },
    ],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextPercent = clamp(percent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100);
    position.set(nextPercent / 100);
    setPercent(nextPercent);
  }

  function renderSide(side: SliderSide, name: 'before' | 'after') {
    return (
      <>
        <ZoomedImage
          testID={`slider-${name}-image`}
          source={side.source}
          layout={imageLayout ?? viewport}
          zoom={zoom}
        />
        <Tag
          label={side.label}
          tone="overlay"
          style={[
            styles.label,
            styles[name],
            labelBottom === undefined ? styles.topLabel : { bottom: labelBottom },
          ]}
        />
      </>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomable ? 'none' : 'pan-y'}>
      <View collapsable={false} testID="slider" style={[styles.viewport, viewport]}>
        <View aria-hidden style={styles.layers}>
          {renderSide(after, 'after')}
          <Animated.View testID="slider-clip" style={[styles.layers, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, clippedContentStyle]}>
              {renderSide(before, 'before')}
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.line, lineStyle]} />
        </View>
        <Animated.View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          aria-valuetext={t('slider.value', { percent, label: before.label })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.handle, handleStyle]}
        >
          <Icon name="divider" color="indigo" strokeWidth={2.6} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
