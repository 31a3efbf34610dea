import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from './screen-scroll-view';
import { Skeleton } from './skeleton';
import { CONTROL_HEIGHT, RADIUS, SPACING } from './tokens';

const LABEL_WIDTHS = [112, 80, 64, 96, 72];

/** Takes the place of a `FormScrollView` until the form's data has loaded. */
export function FormSkeleton() {
  const { t } = useLingui();
  return (
    <ScreenScrollView>
      <View accessible role="progressbar" aria-label={t`Loading`} aria-busy style={styles.form}>
        {LABEL_WIDTHS.map((labelWidth) => (
          <View key={labelWidth} style={styles.field}>
            <Skeleton width={labelWidth} />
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
