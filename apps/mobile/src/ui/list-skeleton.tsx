import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './row-group';
import { rowStyles } from './row-styles';
import { Skeleton } from './skeleton';
import { RADIUS, SPACING } from './tokens';

interface ListSkeletonProps {
  rowCount?: number;
  leading?: 'photo' | 'avatar' | 'none';
}

export function ListSkeleton({ rowCount = 5, leading = 'none' }: ListSkeletonProps) {
  const { t } = useLingui();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} aria-busy>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={rowStyles.container}>
            <View style={rowStyles.content}>
              {leading === 'photo' && <Skeleton width={64} height={64} radius={RADIUS.photo} />}
              {leading === 'avatar' && <Skeleton width={40} height={40} radius={RADIUS.full} />}
              <View style={styles.lines}>
                <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
                <Skeleton width="34%" height={12} />
              </View>
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
});
