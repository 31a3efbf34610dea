import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from './empty-state';

/** A list does not stretch its empty component, so this height centers the content. */
const WINDOW_HEIGHT_FRACTION = 0.65;

/** The `EmptyState` of a list that has only a title above it. */
export function CenteredEmptyState(emptyStateProps: ComponentProps<typeof EmptyState>) {
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: height * WINDOW_HEIGHT_FRACTION }}>
      <EmptyState {...emptyStateProps} />
    </View>
  );
}
