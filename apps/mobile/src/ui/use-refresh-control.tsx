import { RefreshControl } from 'react-native';

import { useTheme } from './theme';
import { usePendingAction } from './use-pending-action';

/** The indicator follows only the user's pull, so a background refetch does not move the content. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const { isPending, runAction } = usePendingAction(() => onRefresh?.());
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
