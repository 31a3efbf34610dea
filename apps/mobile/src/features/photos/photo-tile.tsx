import { useLingui } from '@lingui/react/macro';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { formatPhotoPosition } from './format-photo-position';
import { PhotoPreview } from './photo-preview';
import { usePhotoStatus, type PhotoReference } from './photo-status';

interface PhotoTileProps {
  photo: PhotoReference;
  index: number;
  photoCount: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, index, photoCount, onPress, style }: PhotoTileProps) {
  const { t } = useLingui();
  const status = usePhotoStatus(photo);
  const photoNumber = index + 1;
  const label =
    status === 'failed' || status === 'missing'
      ? t`Photo ${photoNumber} of ${photoCount}, not uploaded`
      : formatPhotoPosition(index, photoCount);
  return (
    <Pressable aria-label={label} onPress={onPress} style={style}>
      <PhotoPreview photo={photo} />
    </Pressable>
  );
}
