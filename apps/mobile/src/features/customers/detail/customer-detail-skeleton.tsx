import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../../ui/list-skeleton';
import { ScreenScrollView } from '../../../ui/screen-scroll-view';
import { Skeleton } from '../../../ui/skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens';

export function CustomerDetailSkeleton() {
  return (
    <ScreenScrollView>
      <View style={styles.identity}>
        <Skeleton width={76} height={76} radius={RADIUS.full} />
        <Skeleton width="45%" height={26} />
        <Skeleton width="30%" />
      </View>
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.chip} />
      <ListSkeleton leading="photo" rowCount={3} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.md },
});
