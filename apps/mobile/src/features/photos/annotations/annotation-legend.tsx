import { useLingui } from '@lingui/react/macro';
import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { ANNOTATION_KIND_LABELS, describeAnnotation } from './annotation-labels';
import { AnnotationPin } from './annotation-pin';

export function AnnotationLegend({ annotations }: { annotations: PhotoAnnotation[] }) {
  const { t } = useLingui();
  return (
    <View role="list" style={styles.legend}>
      {annotations.map((annotation, index) => (
        <View
          key={annotation.id}
          accessible
          role="listitem"
          aria-label={describeAnnotation(annotation, index)}
          style={styles.entry}
        >
          <AnnotationPin index={index} variant="legend" />
          <Text variant="small" weight="medium">
            {t(ANNOTATION_KIND_LABELS[annotation.kind])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    // One line is reserved, so that paging to a photo without annotations does not resize the pager.
    minHeight: 46,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
