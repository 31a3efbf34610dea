import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { AnnotationCountBadge } from './annotations/annotation-count-badge';
import { formatPhotoPosition } from './format-photo-position';
import { PhotoPreview } from './photo-preview';
import { usePhotoStatus, type AnnotatedPhoto } from './photo-status';

interface PhotoTileProps {
  photo: AnnotatedPhoto;
  index: number;
  photoCount: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, index, photoCount, onPress, style }: PhotoTileProps) {
  const { t } = useLingui();
  const status = usePhotoStatus(photo);
  const photoNumber = index + 1;
  const annotationCount = photo.annotations.length;
  const photoLabel =
    status === 'failed' || status === 'missing'
      ? t`Photo ${photoNumber} of ${photoCount}, not uploaded`
      : formatPhotoPosition(index, photoCount);
  const label =
    annotationCount === 0
      ? photoLabel
      : plural(annotationCount, {
          one: `${photoLabel}, # damage mark`,
          other: `${photoLabel}, # damage marks`,
        });
  return (
    <Pressable aria-label={label} onPress={onPress} style={style}>
      <PhotoPreview photo={photo} />
      {annotationCount > 0 && <AnnotationCountBadge annotationCount={annotationCount} />}
    </Pressable>
  );
}
