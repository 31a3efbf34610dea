import type { PhotoAnnotation, PhotoPoint } from '@shoe-repair/domain/photo-annotation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { getFrameOffset, type Size, type Zoom } from '../viewer/viewer-geometry';
import { AnnotationPin } from './annotation-pin';

interface FrameGeometry {
  /** The unzoomed size of the photo, which is centered in the parent view. */
  frame: Size;
  zoom: DerivedValue<Zoom>;
}

interface AnnotationOverlayProps extends FrameGeometry {
  annotations: PhotoAnnotation[];
  selectedId?: string;
}

/** Hidden from screen readers, which get each annotation and its region from the legend. */
export function AnnotationOverlay({
  annotations,
  selectedId,
  ...geometry
}: AnnotationOverlayProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {annotations.map((annotation, index) => (
        <PinAnchor key={annotation.id} point={annotation} {...geometry}>
          <AnnotationPin
            index={index}
            variant={annotation.id === selectedId ? 'selected' : 'photo'}
          />
        </PinAnchor>
      ))}
    </View>
  );
}

/** Centers `children` on `point`, and inverts the scale of `zoom` so that their size is constant. */
function PinAnchor({
  point,
  frame,
  zoom,
  children,
}: FrameGeometry & { point: PhotoPoint; children: ReactNode }) {
  const { x, y } = getFrameOffset(point, frame);
  // React Native swaps `left` and `right` in a right-to-left layout, but never mirrors a transform.
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, { scale: 1 / zoom.get().scale }],
  }));
  return (
    <Animated.View testID="annotation-pin" style={[styles.anchor, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  anchor: { position: 'absolute' },
});
