import { plural, t } from '@lingui/core/macro';
import { MAX_ANNOTATIONS_PER_PHOTO } from '@shoe-repair/domain/limits';
import type {
  AnnotationKind,
  PhotoAnnotation,
  PhotoPoint,
} from '@shoe-repair/domain/photo-annotation';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDependencies } from '../../../app-dependencies';
import { showErrorToast } from '../../../ui/toast';
import { describeAnnotation } from './annotation-labels';
import { findTappedPoint, getPhotoPoint, type PhotoTap } from './tap-geometry';

export interface AnnotationEditorOptions {
  annotations: PhotoAnnotation[];
  onChange: (annotations: PhotoAnnotation[]) => void;
  /** Annotations that the member has no permission to change or remove. */
  readOnlyIds?: string[];
}

/** A new annotation takes the kind that was chosen last, and becomes the selected one. */
export function useAnnotationEditor({
  annotations,
  onChange,
  readOnlyIds,
}: AnnotationEditorOptions) {
  const { generateId } = useDependencies();
  const [selectedId, setSelectedId] = useState<string>();
  const [nextKind, setNextKind] = useState<AnnotationKind>('scuff');
  const selectedIndex = annotations.findIndex(({ id }) => id === selectedId);

  function addAnnotation(point: PhotoPoint) {
    const markLimit = MAX_ANNOTATIONS_PER_PHOTO;
    if (annotations.length >= markLimit) {
      showErrorToast(
        plural(markLimit, {
          one: 'A photo can have up to # mark.',
          other: 'A photo can have up to # marks.',
        }),
      );
      return;
    }
    const annotation = { id: generateId(), kind: nextKind, ...point };
    onChange([...annotations, annotation]);
    setSelectedId(annotation.id);
    AccessibilityInfo.announceForAccessibility(describeAnnotation(annotation, annotations.length));
  }

  function selectAnnotation(annotationId: string) {
    if (readOnlyIds?.includes(annotationId)) {
      showErrorToast(t`You do not have permission to change saved marks. Ask the owner.`);
    } else {
      setSelectedId(annotationId);
    }
  }

  function handleTap(tap: PhotoTap) {
    const tappedAnnotation = findTappedPoint(annotations, tap);
    const point = getPhotoPoint(tap);
    if (tappedAnnotation) {
      selectAnnotation(tappedAnnotation.id);
    } else if (point) {
      addAnnotation(point);
    }
  }

  function changeKind(kind: AnnotationKind) {
    setNextKind(kind);
    if (selectedIndex >= 0) {
      onChange(
        annotations.map((annotation) =>
          annotation.id === selectedId ? { ...annotation, kind } : annotation,
        ),
      );
    }
  }

  function removeSelected() {
    onChange(annotations.filter(({ id }) => id !== selectedId));
    AccessibilityInfo.announceForAccessibility(t`Mark removed`);
  }

  return {
    selectedId,
    selectedNumber: selectedIndex >= 0 ? selectedIndex + 1 : null,
    kind: annotations[selectedIndex]?.kind ?? nextKind,
    addAnnotation,
    selectAnnotation,
    handleTap,
    changeKind,
    removeSelected,
  };
}
