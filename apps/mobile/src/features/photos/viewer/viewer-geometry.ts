import type { PhotoPoint } from '@shoe-repair/domain/photo-annotation';

export interface Size {
  width: number;
  height: number;
}

/** Relative to the center of the viewport, in physical (never mirrored) coordinates. */
export interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about its center, which is then moved to (`x`, `y`). */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns the largest size with the aspect ratio of `image` that fits in `viewport`. */
export function fitSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Returns the position of `point` on an unzoomed photo of size `frame`. */
export function getFrameOffset(point: PhotoPoint, frame: Size): Point {
  return { x: (point.x - 0.5) * frame.width, y: (point.y - 0.5) * frame.height };
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` stationary. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio,
  };
}

/** Limits the offset to the part of the scaled `frame` that overflows `viewport`. */
export function clampZoom({ scale, x, y }: Zoom, frame: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(frame.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(frame.height * scale - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** `position` is a fractional page index, and `velocity` is in pages per second. */
export function getSwipeTargetIndex(
  { index, pageCount }: { index: number; pageCount: number },
  position: number,
  velocity: number,
): number {
  'worklet';
  const projectedIndex = Math.round(position + velocity * SWIPE_PROJECTION_SECONDS);
  return Math.min(Math.max(projectedIndex, index - 1, 0), index + 1, pageCount - 1);
}
