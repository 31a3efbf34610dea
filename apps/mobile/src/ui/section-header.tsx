import { StyleSheet, View } from 'react-native';

import { Pressable } from './pressable';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="small" weight="semibold" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text variant="small" weight="semibold" align="end">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target overlap the parent's gap.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: SPACING.sm },
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.sm,
  },
});
