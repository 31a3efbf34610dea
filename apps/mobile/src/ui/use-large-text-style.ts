import { StyleSheet } from 'react-native';

import { useIsLargeText } from './use-is-large-text';

/** For a child of a wrapping row. With large text, the style gives it a line of its own. */
export function useLargeTextStyle() {
  return useIsLargeText() && styles.fullLine;
}

const styles = StyleSheet.create({
  fullLine: { flexBasis: '100%' },
});
