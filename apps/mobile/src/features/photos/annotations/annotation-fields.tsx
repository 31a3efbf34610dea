import { useLingui } from '@lingui/react/macro';
import { ANNOTATION_KINDS, type AnnotationKind } from '@shoe-repair/domain/photo-annotation';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens';
import { ANNOTATION_KIND_LABELS } from './annotation-labels';

interface AnnotationFieldsProps {
  /** While `null`, `kind` is that of the next annotation. */
  selectedNumber: number | null;
  kind: AnnotationKind;
  onKindChange: (kind: AnnotationKind) => void;
  onRemove: () => void;
}

export function AnnotationFields({
  selectedNumber: markNumber,
  kind,
  onKindChange,
  onRemove,
}: AnnotationFieldsProps) {
  const { t } = useLingui();
  const options = ANNOTATION_KINDS.map((value) => ({
    value,
    label: t(ANNOTATION_KIND_LABELS[value]),
  }));
  return (
    <View style={styles.fields}>
      <View style={styles.titleRow}>
        <Text weight="semibold" style={styles.title}>
          {markNumber === null
            ? t({ message: 'Next mark', comment: 'The damage mark that the next tap adds' })
            : t({ message: `Mark ${markNumber}`, comment: 'Noun: a numbered damage mark' })}
        </Text>
        {markNumber !== null && (
          <IconButton
            icon={Trash2}
            variant="ghost"
            color="danger"
            label={t`Remove mark ${markNumber}`}
            onPress={onRemove}
          />
        )}
      </View>
      <SegmentedControl
        label={t`Kind of damage`}
        options={options}
        value={kind}
        onChange={onKindChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
