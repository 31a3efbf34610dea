import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACING } from '../../../ui/tokens';
import { useIsRtl } from '../../../ui/use-interface-language';
import { AnnotationOverlay } from '../annotations/annotation-overlay';
import type { PhotoTap } from '../annotations/tap-geometry';
import type { AnnotatedPhoto } from '../photo-status';
import { PagerPage } from './pager-page';
import { PhotoFrame } from './photo-frame';
import { useViewerGestures } from './use-viewer-gestures';
import { fitSize, type Size } from './viewer-geometry';

export interface PhotoPagerProps {
  photos: AnnotatedPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** These apply only once the photo has loaded, because its bounds are unknown until then. */
interface EditingProps {
  selectedAnnotationId?: string;
  onTap?: (tap: PhotoTap) => void;
  renderOverlay?: (frame: Size) => ReactNode;
}

export function PhotoPager({
  photos,
  index,
  onIndexChange,
  selectedAnnotationId,
  onTap,
  renderOverlay,
}: PhotoPagerProps & EditingProps) {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>({ width, height });
  const [imageSizes, setImageSizes] = useState<Record<string, Size>>({});
  const pages = photos.map((photo) => {
    const imageSize = imageSizes[photo.id];
    const frame = imageSize ? fitSize(imageSize, viewport) : viewport;
    return { photo, frame, isLoaded: imageSize !== undefined };
  });
  // Transforms and gesture coordinates are not mirrored in a right-to-left layout.
  const pageStride = (viewport.width + SPACING.lg) * (useIsRtl() ? -1 : 1);
  const { gesture, position, zoom } = useViewerGestures({
    index,
    pageCount: pages.length,
    onIndexChange,
    viewport,
    frame: pages[index]?.frame ?? viewport,
    pageStride,
    onTap: pages[index]?.isLoaded ? onTap : undefined,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        {pages.map(
          ({ photo, frame, isLoaded }, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <PagerPage
                key={photo.id}
                index={pageIndex}
                isCurrent={pageIndex === index}
                pageStride={pageStride}
                position={position}
                zoom={zoom}
              >
                <PhotoFrame
                  photo={photo}
                  size={frame}
                  onImageSize={(size) => setImageSizes((sizes) => ({ ...sizes, [photo.id]: size }))}
                />
                {isLoaded && (
                  <>
                    <AnnotationOverlay
                      annotations={photo.annotations}
                      selectedId={selectedAnnotationId}
                      frame={frame}
                      zoom={zoom}
                    />
                    {renderOverlay?.(frame)}
                  </>
                )}
              </PagerPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
