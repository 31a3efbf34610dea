import type { PhotoPoint } from '@shoe-repair/domain/photo-annotation';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { getFrameOffset, type Point, type Size, type Zoom } from '../viewer/viewer-geometry';

const HIT_RADIUS = MIN_TOUCH_SIZE / 2;
const FRACTION_DIGIT_COUNT = 3;

/** A tap in the viewport, with the unzoomed size and the zoom of the photo at that time. */
export interface PhotoTap extends Point {
  frame: Size;
  zoom: Zoom;
}

/** Returns `null` for a tap outside the photo. */
export function getPhotoPoint({ x, y, frame, zoom }: PhotoTap): PhotoPoint | null {
  const point = {
    x: getFraction(x - zoom.x, frame.width * zoom.scale),
    y: getFraction(y - zoom.y, frame.height * zoom.scale),
  };
  return [point.x, point.y].every((fraction) => fraction >= 0 && fraction <= 1) ? point : null;
}

/** Returns the nearest of `points` within `HIT_RADIUS` of `tap`, measured on the screen. */
export function findTappedPoint<Target extends PhotoPoint>(points: Target[], tap: PhotoTap) {
  return points
    .filter((point) => getScreenDistance(point, tap) <= HIT_RADIUS)
    .sort((first, second) => getScreenDistance(first, tap) - getScreenDistance(second, tap))[0];
}

function getFraction(offsetFromCenter: number, length: number): number {
  return Number((offsetFromCenter / length + 0.5).toFixed(FRACTION_DIGIT_COUNT));
}

function getScreenDistance(point: PhotoPoint, { x, y, frame, zoom }: PhotoTap): number {
  const offset = getFrameOffset(point, frame);
  return Math.hypot(offset.x * zoom.scale + zoom.x - x, offset.y * zoom.scale + zoom.y - y);
}
