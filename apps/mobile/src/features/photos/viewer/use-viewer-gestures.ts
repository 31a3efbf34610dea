import { useEffect } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PhotoTap } from '../annotations/tap-geometry';
import { clampZoom, getSwipeTargetIndex, NO_ZOOM, scaleZoom, type Size } from './viewer-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const TIMING = { duration: 220 };

interface ViewerGestureOptions {
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
  viewport: Size;
  /** The unzoomed size of the current photo. */
  frame: Size;
  /** The horizontal distance from one page to the next; negative in a right-to-left layout. */
  pageStride: number;
  /** Replaces the double tap, which would delay every single tap. */
  onTap?: (tap: PhotoTap) => void;
}

/** A drag pans the photo while it is zoomed, and otherwise moves between pages. */
export function useViewerGestures(options: ViewerGestureOptions) {
  const { index, pageCount, onIndexChange, viewport, frame, pageStride, onTap } = options;
  const position = useSharedValue(index);
  const zoom = useSharedValue({ ...NO_ZOOM });

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    zoom.set({ ...NO_ZOOM });
  }, [index, position, viewport, zoom]);

  function getCenterOffset(x: number, y: number) {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  function getZoomAt(factor: number, x: number, y: number) {
    'worklet';
    return clampZoom(scaleZoom(zoom.get(), factor, getCenterOffset(x, y)), frame, viewport);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(getZoomAt(scaleChange, focalX, focalY));
    },
  });

  const doubleTapGesture = useTapGesture({
    enabled: onTap === undefined,
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const targetZoom = zoom.get().scale > 1 ? NO_ZOOM : getZoomAt(DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming({ ...targetZoom }, TIMING));
    },
  });

  const tapGesture = useTapGesture({
    enabled: onTap !== undefined,
    onActivate: ({ x, y }) => {
      'worklet';
      if (onTap) {
        scheduleOnRN(onTap, { ...getCenterOffset(x, y), frame, zoom: zoom.get() });
      }
    },
  });

  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, frame, viewport));
      } else if (numberOfPointers === 1) {
        position.set(position.get() - changeX / pageStride);
      }
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const targetIndex =
        zoom.get().scale > 1
          ? index
          : getSwipeTargetIndex({ index, pageCount }, position.get(), -velocityX / pageStride);
      position.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  const navigationGesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const gesture = useCompetingGestures(navigationGesture, tapGesture);
  return { gesture, position, zoom };
}
