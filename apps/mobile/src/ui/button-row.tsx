import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './tokens';

const ButtonRowContext = createContext(false);

/** Buttons inside share the row's width, and wrap onto further rows when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <ButtonRowContext value>
      <View style={styles.row}>{children}</View>
    </ButtonRowContext>
  );
}

export function useIsInButtonRow(): boolean {
  return use(ButtonRowContext);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
