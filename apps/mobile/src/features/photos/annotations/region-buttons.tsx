import { useLingui } from '@lingui/react/macro';
import type { PhotoPoint } from '@shoe-repair/domain/photo-annotation';
import { StyleSheet } from 'react-native';
import { Pressable } from '../../../ui/pressable';
import { getFrameOffset, type Size } from '../viewer/viewer-geometry';
import { describeRegion } from './annotation-labels';

const CELL_CENTERS = [0.167, 0.5, 0.833];
const REGION_CENTERS = CELL_CENTERS.flatMap((y) => CELL_CENTERS.map((x) => ({ x, y })));

interface RegionButtonsProps {
  /** The size of the photo, which is centered in the parent view. */
  frame: Size;
  onActivate: (point: PhotoPoint) => void;
}

/** An invisible 3 × 3 grid over the photo, for screen readers and keyboards. Touches pass through. */
export function RegionButtons({ frame, onActivate }: RegionButtonsProps) {
  const { t } = useLingui();
  const size = {
    width: frame.width / CELL_CENTERS.length,
    height: frame.height / CELL_CENTERS.length,
  };
  return REGION_CENTERS.map((point, index) => {
    const photoArea = describeRegion(point);
    const { x, y } = getFrameOffset(point, frame);
    return (
      <Pressable
        key={index}
        aria-label={t`Add a mark: ${photoArea}`}
        onPress={() => onActivate(point)}
        // Without this handler VoiceOver simulates a touch, which would not reach the button.
        onAccessibilityTap={() => onActivate(point)}
        style={[styles.button, size, { transform: [{ translateX: x }, { translateY: y }] }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  button: { position: 'absolute', pointerEvents: 'none' },
});
