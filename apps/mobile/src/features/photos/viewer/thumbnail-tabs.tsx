import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pressable } from '../../../ui/pressable';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { formatPhotoPosition } from '../format-photo-position';
import { PhotoPreview } from '../photo-preview';
import type { PhotoPagerProps } from './photo-pager';

export function ThumbnailTabs({ photos, index, onIndexChange }: PhotoPagerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.list, { marginBottom: insets.bottom }]}>
      {photos.map((photo, tabIndex) => (
        <Pressable
          key={photo.id}
          role="tab"
          aria-label={formatPhotoPosition(tabIndex, photos.length)}
          aria-selected={tabIndex === index}
          onPress={() => onIndexChange(tabIndex)}
          style={[styles.tab, tabIndex === index && styles.selectedTab]}
        >
          <PhotoPreview photo={photo} />
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  tab: {
    width: 60,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.photo + SPACING.xs,
  },
  selectedTab: { borderColor: colors.primary },
}));
