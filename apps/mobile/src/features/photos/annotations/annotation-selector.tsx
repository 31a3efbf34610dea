import { useLingui } from '@lingui/react/macro';
import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { ANNOTATION_KIND_LABELS, describeAnnotation } from './annotation-labels';
import { AnnotationPin } from './annotation-pin';

interface AnnotationSelectorProps {
  annotations: PhotoAnnotation[];
  selectedId: string | undefined;
  onSelect: (annotationId: string) => void;
}

/** Has a constant height, because resizing the pager resets its zoom. */
export function AnnotationSelector({ annotations, selectedId, onSelect }: AnnotationSelectorProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToAddedAnnotation() {
    if (annotations.at(-1)?.id === selectedId) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToAddedAnnotation}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {annotations.map((annotation, index) => (
        <Pressable
          key={annotation.id}
          role="radio"
          aria-label={describeAnnotation(annotation, index)}
          aria-checked={annotation.id === selectedId}
          onPress={() => onSelect(annotation.id)}
          style={[styles.option, annotation.id === selectedId && styles.selectedOption]}
        >
          <AnnotationPin index={index} variant="legend" />
          <Text variant="small" weight="medium">
            {t(ANNOTATION_KIND_LABELS[annotation.kind])}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: SPACING.md },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary },
}));
