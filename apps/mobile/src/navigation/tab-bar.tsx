import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { openPaywall } from '../features/billing/open-paywall';
import { useIsPremium } from '../session/membership-context';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { TabButton } from './tab-button';
import { TABS } from './tabs';

const RAIL_WIDTH = 96;

/** A bottom bar, or a navigation rail when `edge` is a side. */
type TabBarProps = BottomTabBarProps & { edge: 'bottom' | 'left' | 'right' };

export function TabBar({ edge, state, emitter, navigateToTab, insets }: TabBarProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const isRail = edge !== 'bottom';
  const railStyle = [
    styles.rail,
    { paddingTop: insets.top + SPACING.xl, paddingStart: insets[edge] },
  ];
  const barStyle = [
    styles.bar,
    { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) },
  ];

  function selectTab(routeKey: string, requiresPremium = false) {
    // `useScrollToTop` listens for this event.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
    // The tab is selected beneath the Paywall, so a purchase ends on the unlocked screen.
    if (requiresPremium && !isPremium) {
      openPaywall();
    }
  }

  return (
    <View role="tablist" style={isRail ? railStyle : barStyle}>
      {state.routes.map((route, routeIndex) => {
        const tab = TABS.find(({ routeName }) => routeName === route.name);
        return (
          tab && (
            <TabButton
              key={route.name}
              icon={tab.icon}
              label={t(tab.label)}
              isSelected={routeIndex === state.index}
              onPress={() => selectTab(route.key, tab.requiresPremium)}
              style={isRail ? styles.railButton : styles.barButton}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  barButton: { flex: 1 },
  rail: { backgroundColor: colors.surface },
  railButton: { width: RAIL_WIDTH, flexBasis: 70, flexShrink: 1 },
}));
