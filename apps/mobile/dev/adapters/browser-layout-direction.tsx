import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { LayoutDirection } from '../../src/adapters/layout-direction';

const useLayoutDirection = create<LayoutDirection>(() => 'ltr');

export function applyBrowserLayoutDirection(direction: LayoutDirection): Promise<void> {
  // Modals are portals outside the root view, so they inherit `dir` from the document.
  document.documentElement.dir = direction;
  useLayoutDirection.setState(direction);
  return Promise.resolve();
}

/** react-native-web resolves `start` and `end` styles from the nearest view with a `dir` prop. */
export function BrowserLayoutDirection({ children }: { children: ReactNode }) {
  const webViewProps = { dir: useLayoutDirection(), style: { flex: 1 } };
  return <View {...webViewProps}>{children}</View>;
}
