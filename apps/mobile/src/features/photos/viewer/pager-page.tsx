import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { NO_ZOOM, type Zoom } from './viewer-geometry';

interface PagerPageProps {
  index: number;
  isCurrent: boolean;
  pageStride: number;
  /** The fractional index of the page in the viewport. */
  position: DerivedValue<number>;
  zoom: DerivedValue<Zoom>;
  children: ReactNode;
}

export function PagerPage({
  index,
  isCurrent,
  pageStride,
  position,
  zoom,
  children,
}: PagerPageProps) {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageOffset = (index - position.get()) * pageStride;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
});
