import { useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';

interface SafeAreaOverrideProps {
  /** The edge that a sibling view already pads. `children` read an inset of 0 for it. */
  consumedEdge: Edge | null;
  children: ReactNode;
}

export function SafeAreaOverride({ consumedEdge, children }: SafeAreaOverrideProps) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (consumedEdge ? { ...insets, [consumedEdge]: 0 } : insets),
    [insets, consumedEdge],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
