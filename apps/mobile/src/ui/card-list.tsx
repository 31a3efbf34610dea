import { LegendList } from '@legendapp/list/react-native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Divider } from './divider';
import { FLOATING_ACTION_INSET } from './floating-action-button';
import { KeyboardSpacer } from './keyboard-spacer';
import { ScreenContext } from './screen-context';
import { Surface } from './surface';
import { RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { useContentBottomPadding } from './use-content-style';
import { useRefreshControl } from './use-refresh-control';

interface CardListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** Runs for each mounted row on every render of the list, so memoize a costly row component. */
  renderItem: (item: Item) => ReactNode;
  estimatedItemSize?: number;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` while `data` is empty: a skeleton, an empty state or an error. */
  empty?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  hasFloatingAction?: boolean;
}

function ListSection({ style, children }: ViewProps) {
  const { widthStyle } = use(ScreenContext);
  return (
    <View style={style}>
      <View style={[styles.section, widthStyle]}>{children}</View>
    </View>
  );
}

/** A virtualized list whose rows form one rounded card. */
export function CardList<Item>({
  data,
  renderItem,
  estimatedItemSize = 68,
  header,
  footer,
  empty,
  onRefresh,
  hasFloatingAction = false,
  ...listProps
}: CardListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const contentBottomPadding = useContentBottomPadding();
  const paddingBottom = contentBottomPadding + (hasFloatingAction ? FLOATING_ACTION_INSET : 0);

  function renderRow({ item, index }: { item: Item; index: number }) {
    return (
      <ListSection>
        <Surface
          style={[index === 0 && styles.firstRow, index === data.length - 1 && styles.lastRow]}
        >
          {index > 0 && <Divider inset />}
          {renderItem(item)}
        </Surface>
      </ListSection>
    );
  }

  return (
    <LegendList
      {...listProps}
      data={data}
      renderItem={renderRow}
      extraData={renderRow}
      estimatedItemSize={estimatedItemSize}
      recycleItems={false}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      ListHeaderComponent={
        header ? <ListSection style={styles.header}>{header}</ListSection> : null
      }
      ListEmptyComponent={<ListSection>{empty}</ListSection>}
      ListFooterComponent={
        <>
          <ListSection style={[Boolean(footer) && styles.footer, { paddingBottom }]}>
            {footer}
          </ListSection>
          <KeyboardSpacer />
        </>
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  firstRow: {
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    overflow: 'hidden',
  },
  lastRow: {
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
