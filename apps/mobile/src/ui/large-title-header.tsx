import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';

interface LargeTitleHeaderProps {
  title: string;
  /** A muted line above `title`. */
  overline?: string;
  actions?: ReactNode;
}

/** The first child of scrolling content, which supplies its margin. */
export function LargeTitleHeader({ title, overline, actions }: LargeTitleHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleArea}>
        {overline !== undefined && (
          <Text variant="small" color="textMuted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  titleArea: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
