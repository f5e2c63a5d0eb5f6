import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../../types';

export const INITIAL_POSITION = 0.5;

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const MAX_TAP_DISTANCE = 16;
/** While zoomed in, a drag that starts farther than this from the divider pans the image. */
const DIVIDER_HIT_DISTANCE = 36;
/** Within this distance of an edge, which a finger cannot quite reach, the divider snaps to it. */
const EDGE_SNAP_DISTANCE = 12;
const ACTIVATION_OFFSETS: [number, number] = [-6, 6];

/** A scale about the viewport's centre, followed by a translation. */
export type Zoom = {
  scale: number;
  x: number;
  y: number;
};

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampZoom({ scale, x, y }: Zoom, viewport: Size): Zoom {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the point under `focalX` and `focalY` still. */
function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalX: number,
  focalY: number,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const ratio = scale / zoom.scale;
  const offsetX = focalX - viewport.width / 2;
  const offsetY = focalY - viewport.height / 2;
  return clampZoom(
    { scale, x: offsetX - (offsetX - zoom.x) * ratio, y: offsetY - (offsetY - zoom.y) * ratio },
    viewport,
  );
}

interface SliderGestureOptions {
  viewport: Size;
  isZoomable: boolean;
  onDragEnd: (position: number) => void;
}

/** Runs on the UI thread. `position` is the divider's fraction of the viewport's width. */
export function useSliderGestures({ viewport, isZoomable, onDragEnd }: SliderGestureOptions) {
  const position = useSharedValue(INITIAL_POSITION);
  const zoom = useSharedValue(NO_ZOOM);
  const isDraggingDivider = useSharedValue(true);

  const pan = usePanGesture({
    testID: 'slider-pan',
    maxPointers: 1,
    activeOffsetX: ACTIVATION_OFFSETS,
    // A slider that does not zoom lies in a scroll view, which keeps the vertical drags.
    activeOffsetY: isZoomable ? ACTIVATION_OFFSETS : undefined,
    onBegin: ({ x }) => {
      const distance = Math.abs(x - position.get() * viewport.width);
      isDraggingDivider.set(zoom.get().scale === 1 || distance <= DIVIDER_HIT_DISTANCE);
    },
    onUpdate: ({ x, changeX, changeY }) => {
      if (!isDraggingDivider.get()) {
        const current = zoom.get();
        zoom.set(
          clampZoom(
            { scale: current.scale, x: current.x + changeX, y: current.y + changeY },
            viewport,
          ),
        );
      } else if (x <= EDGE_SNAP_DISTANCE) {
        position.set(0);
      } else {
        position.set(x >= viewport.width - EDGE_SNAP_DISTANCE ? 1 : x / viewport.width);
      }
    },
    onDeactivate: () => {
      scheduleOnRN(onDragEnd, position.get());
    },
  });

  const pinch = usePinchGesture({
    testID: 'slider-pinch',
    enabled: isZoomable,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, focalX, focalY, viewport));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'slider-double-tap',
    enabled: isZoomable,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const isZoomedIn = zoom.get().scale > 1;
      zoom.set(
        withTiming(isZoomedIn ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_ZOOM, x, y, viewport)),
      );
    },
  });

  return { gesture: useSimultaneousGestures(pan, pinch, doubleTap), position, zoom };
}
