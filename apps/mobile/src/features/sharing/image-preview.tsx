import { useLingui } from '@lingui/react/macro';
import { LIGHT_COLORS } from '@shoe-repair/domain/color-tokens';
import { Image } from 'expo-image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Skeleton } from '../../ui/skeleton';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';

/** The content width of a 320-point screen. */
const PREVIEW_WIDTH = 288;
const TYPICAL_HEIGHT = 340;
/** A taller image starts collapsed, so that what follows it stays in view. */
const MAX_INITIAL_HEIGHT = 440;

export function ImagePreview({ uri, label }: { uri: string | undefined; label: string }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [height, setHeight] = useState(TYPICAL_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = height > MAX_INITIAL_HEIGHT;

  return (
    <View style={styles.frame}>
      <View style={isCollapsible && !isExpanded && styles.collapsed}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          cachePolicy="none"
          allowDownscaling={false}
          onLoad={({ source }) => setHeight((PREVIEW_WIDTH * source.height) / source.width)}
          style={[styles.image, { height }]}
        />
      </View>
      {isCollapsible && (
        <Button
          compact
          variant="surface"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? t`Show less` : t`Show all`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

export function ImagePreviewSkeleton() {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} style={styles.skeleton}>
      <Skeleton width={PREVIEW_WIDTH} height={TYPICAL_HEIGHT} radius={RADIUS.card} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: PREVIEW_WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  collapsed: { height: MAX_INITIAL_HEIGHT - MIN_TOUCH_SIZE, overflow: 'hidden' },
  image: { backgroundColor: LIGHT_COLORS.surface },
  toggle: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.border },
  skeleton: { alignItems: 'center' },
}));
