import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { useWindowSizeClass } from './use-window-size-class';

const MAX_LIST_PANE_WIDTH = 430;

interface SplitLayoutProps {
  /** A `Screen` that a tablet shows beside `children`. A phone does not render it. */
  detail: ReactNode;
  children: ReactNode;
}

export function SplitLayout({ detail, children }: SplitLayoutProps) {
  const styles = useStyles();
  const isSplit = useWindowSizeClass() === 'tablet';
  // A small tablet is split in landscape only. In portrait the pane stays mounted at zero width,
  // so that a sheet opened from it keeps its input.
  const [isDetailMounted, setIsDetailMounted] = useState(isSplit);
  if (isSplit && !isDetailMounted) {
    setIsDetailMounted(true);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.pane, isSplit && styles.listPane]}>{children}</View>
      {isDetailMounted && (
        <View aria-hidden={!isSplit} style={isSplit ? styles.pane : styles.collapsedPane}>
          {detail}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { maxWidth: MAX_LIST_PANE_WIDTH, borderEndWidth: 1, borderEndColor: colors.border },
  collapsedPane: { width: 0, overflow: 'hidden' },
}));
