import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from './screen-scroll-view';
import { Skeleton } from './skeleton';
import { CONTROL_HEIGHT, RADIUS, SPACING } from './tokens';

/** Takes the place of a `FormScrollView` until the form's data has loaded. */
export function FormSkeleton({ fieldCount = 5 }: { fieldCount?: number }) {
  const { t } = useLingui();
  return (
    <ScreenScrollView>
      <View accessible role="progressbar" aria-label={t`Loading`} aria-busy style={styles.form}>
        {Array.from({ length: fieldCount }, (_, index) => (
          <View key={index} style={styles.field}>
            <Skeleton width={index % 2 === 0 ? 112 : 72} />
            <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.button} />
          </View>
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  field: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
