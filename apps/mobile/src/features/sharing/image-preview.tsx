import { useLingui } from '@lingui/react/macro';
import { LIGHT_COLORS } from '@shoe-repair/domain/color-tokens';
import { Image } from 'expo-image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/button';
import { Skeleton } from '../../ui/skeleton';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import { useWindowSizeClass } from '../../ui/use-window-size-class';

/** The content width of a 320-point screen. */
const PREVIEW_WIDTH = 288;
const TYPICAL_HEIGHT = 340;
/** A taller image starts collapsed, so that what follows it stays in view. */
const MAX_INITIAL_HEIGHT = 440;
const COLLAPSED_HEIGHT = MAX_INITIAL_HEIGHT - MIN_TOUCH_SIZE;
const TALL_TABLET_MIN_HEIGHT = 1000;
const TALL_TABLET_SCALE = 1.4;

function usePreviewScale(): number {
  const isTablet = useWindowSizeClass() === 'tablet';
  const { height } = useWindowDimensions();
  return isTablet && height >= TALL_TABLET_MIN_HEIGHT ? TALL_TABLET_SCALE : 1;
}

export function ImagePreview({ uri, label }: { uri: string | undefined; label: string }) {
  const { t } = useLingui();
  const styles = useStyles();
  const scale = usePreviewScale();
  const [height, setHeight] = useState(TYPICAL_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = height > MAX_INITIAL_HEIGHT;
  const collapsedStyle = [styles.collapsed, { height: COLLAPSED_HEIGHT * scale }];

  return (
    <View style={[styles.frame, { width: PREVIEW_WIDTH * scale }]}>
      <View style={isCollapsible && !isExpanded && collapsedStyle}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          cachePolicy="none"
          allowDownscaling={false}
          onLoad={({ source }) => setHeight((PREVIEW_WIDTH * source.height) / source.width)}
          style={[styles.image, { height: height * scale }]}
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
  const scale = usePreviewScale();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} style={styles.skeleton}>
      <Skeleton
        width={PREVIEW_WIDTH * scale}
        height={TYPICAL_HEIGHT * scale}
        radius={RADIUS.card}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  collapsed: { overflow: 'hidden' },
  image: { backgroundColor: LIGHT_COLORS.surface },
  toggle: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.border },
  skeleton: { alignItems: 'center' },
}));
