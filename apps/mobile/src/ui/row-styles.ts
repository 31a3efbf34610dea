import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, SPACING } from './tokens';

export const rowStyles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingEnd: SPACING.lg },
  // With large text, these two move a trailing control that is wider than an icon below the content.
  wrappingContainer: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: SPACING.sm },
  wideContent: { flexBasis: '75%' },
  disabled: { opacity: DISABLED_OPACITY },
});
