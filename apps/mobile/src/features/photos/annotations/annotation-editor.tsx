import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Footer } from '../../../ui/footer';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import type { PhotoReference } from '../photo-status';
import { PhotoPager } from '../viewer/photo-pager';
import { AnnotationFields } from './annotation-fields';
import { AnnotationSelector } from './annotation-selector';
import { RegionButtons } from './region-buttons';
import { useAnnotationEditor, type AnnotationEditorOptions } from './use-annotation-editor';

/** The state of an open editor. Its owner decides when and where the annotations are saved. */
export interface AnnotationSession extends AnnotationEditorOptions {
  onClose: () => void;
  /** The end of the footer. */
  actions: ReactNode;
  /** Shown in place of the footer. */
  confirmation?: ReactNode;
}

export function AnnotationEditor({
  photo,
  onClose,
  actions,
  confirmation,
  ...options
}: AnnotationSession & { photo: PhotoReference }) {
  const { t } = useLingui();
  const { annotations } = options;
  const editor = useAnnotationEditor(options);
  return (
    <Screen>
      <ScreenHeader title={t`Damage marks`} onBack={onClose} />
      <Text variant="small" color="textMuted" align="center" style={styles.hint}>
        {t`Tap where the damage is. Pinch to zoom in.`}
      </Text>
      <PhotoPager
        photos={[{ ...photo, annotations }]}
        index={0}
        onIndexChange={() => undefined}
        selectedAnnotationId={editor.selectedId}
        onTap={editor.handleTap}
        renderOverlay={(frame) => <RegionButtons frame={frame} onActivate={editor.addAnnotation} />}
      />
      <AnnotationSelector
        annotations={annotations}
        selectedId={editor.selectedId}
        onSelect={editor.selectAnnotation}
      />
      {confirmation ?? (
        <Footer>
          <AnnotationFields
            selectedNumber={editor.selectedNumber}
            kind={editor.kind}
            onKindChange={editor.changeKind}
            onRemove={editor.removeSelected}
          />
          {actions}
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
