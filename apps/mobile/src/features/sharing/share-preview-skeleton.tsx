import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Skeleton } from '../../ui/skeleton';
import { RADIUS } from '../../ui/tokens';
import { ImagePreviewSkeleton } from './image-preview';

export function SharePreviewSkeleton() {
  return (
    <ScreenScrollView>
      <ImagePreviewSkeleton />
      <Skeleton height={160} radius={RADIUS.card} />
    </ScreenScrollView>
  );
}
