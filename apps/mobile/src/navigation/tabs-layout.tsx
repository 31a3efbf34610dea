import { Tabs } from 'expo-router/js-tabs';
import { useSession } from '../session/session-context';
import { useIsRtl } from '../ui/use-interface-language';
import { useWindowSizeClass } from '../ui/use-window-size-class';
import { SafeAreaOverride } from './safe-area-override';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout() {
  const { refreshAccount } = useSession();
  const isTablet = useWindowSizeClass() === 'tablet';
  const startEdge = useIsRtl() ? 'right' : 'left';
  const tabBarEdge = isTablet ? startEdge : 'bottom';

  return (
    <Tabs
      // The navigator puts a `left` bar first in a row, which is the start edge in both directions.
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      // A change of plan or permissions appears on the next tab change.
      screenListeners={{ focus: () => void refreshAccount({ cancelRefetch: false }) }}
      screenLayout={({ children }) => (
        <SafeAreaOverride consumedEdge={tabBarEdge}>{children}</SafeAreaOverride>
      )}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} edge={tabBarEdge} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
