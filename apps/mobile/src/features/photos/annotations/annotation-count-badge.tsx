import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

/** Positions itself in the top start corner of a photo tile. */
export function AnnotationCountBadge({ annotationCount }: { annotationCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={MapPin} size={12} color="onAccent" />
      <Text allowFontScaling={false} variant="caption" weight="bold" color="onAccent">
        {annotationCount}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    start: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingVertical: 2,
    paddingStart: SPACING.xs,
    paddingEnd: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
