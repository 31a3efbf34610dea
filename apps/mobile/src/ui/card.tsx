import { StyleSheet, type ViewProps } from 'react-native';

import { Surface } from './surface';
import { RADIUS, SPACING } from './tokens';

type CardProps = ViewProps & {
  padded?: boolean;
  /** Uses the screen's background color, for a card inside a sheet or another card. */
  inset?: boolean;
};

export function Card({ padded = true, inset = false, style, ...viewProps }: CardProps) {
  return (
    <Surface
      {...viewProps}
      color={inset ? 'background' : 'surface'}
      style={[styles.card, padded && styles.padded, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { gap: SPACING.sm, padding: SPACING.lg },
});
