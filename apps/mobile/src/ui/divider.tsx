import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { SPACING } from './tokens';

export function Divider({ inset = false }: { inset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
