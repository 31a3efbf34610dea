import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { ScreenContext } from './screen-context';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from './tokens';

interface ScreenHeaderProps {
  title?: string;
  /** Shown in place of `title`, such as a tag and a badge. */
  center?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

/** Without `onBack` or `onClose`, as in a tablet's detail pane, the title aligns to the start. */
export function ScreenHeader({ title, center, onBack, onClose, actions }: ScreenHeaderProps) {
  const { t } = useLingui();
  const { widthStyle } = use(ScreenContext);
  const hasNavigationButton = Boolean(onBack ?? onClose);
  return (
    <View style={[styles.header, widthStyle]}>
      {onBack && <IconButton icon={ChevronLeft} label={t`Back`} onPress={onBack} />}
      {onClose && <IconButton icon={X} label={t`Close`} onPress={onClose} />}
      <View style={[styles.titleArea, hasNavigationButton && styles.centered]}>
        {title !== undefined && (
          <Text
            role="heading"
            weight="semibold"
            align={hasNavigationButton ? 'center' : 'start'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {center}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titleArea: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  centered: { justifyContent: 'center' },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
