import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_ITEM } from '@shoe-repair/domain/limits';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { useControlColor } from '../../ui/surface';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';

interface AddPhotoTileProps {
  photoCount: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AddPhotoTile({ photoCount, onPress, style }: AddPhotoTileProps) {
  const { t } = useLingui();
  const backgroundColor = useControlColor();
  const countText = `${photoCount}/${MAX_PHOTOS_PER_ITEM}`;
  return (
    <Pressable
      aria-label={[t`Add photo`, countText].join(' ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }, style]}
    >
      <Icon icon={Camera} size={22} />
      <Text variant="caption" weight="medium" tabular ltr>
        {countText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.photo,
  },
});
