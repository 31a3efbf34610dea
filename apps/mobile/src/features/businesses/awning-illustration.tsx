import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import { useWindowSizeClass } from '../../ui/use-window-size-class';

/** Odd, so that the first and the last stripe have the same color. */
const STRIPE_COUNTS = { phone: 9, tablet: 15 };
const HEIGHT = 40;

export function AwningIllustration() {
  const styles = useStyles();
  const stripeCount = STRIPE_COUNTS[useWindowSizeClass()];
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View key={index} style={[styles.stripe, index % 2 === 1 && styles.alternateStripe]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', height: HEIGHT },
  stripe: {
    flex: 1,
    borderBottomStartRadius: HEIGHT / 2,
    borderBottomEndRadius: HEIGHT / 2,
    backgroundColor: colors.accent,
  },
  alternateStripe: { backgroundColor: colors.accentSubtle },
}));
