import {
  diffAnnotations,
  mergeAnnotations,
  type PhotoAnnotation,
} from '@shoe-repair/domain/photo-annotation';
import { useState } from 'react';
import { useDependencies } from '../../../app-dependencies';
import { useHasPermission } from '../../../session/membership-context';
import { useAnnotatePhoto } from '../photo-queries';
import type { AnnotatedPhoto } from '../photo-status';
import type { AnnotationSession } from './annotation-editor';
import { DiscardAnnotationsConfirmation } from './discard-annotations-confirmation';
import { SaveAnnotationsButton } from './save-annotations-button';

interface SessionState {
  photoId: string;
  /** As last read from the server. */
  baseAnnotations: PhotoAnnotation[];
  annotations: PhotoAnnotation[];
  /** From a conflict until the user's next change. */
  isMerged?: boolean;
  isConfirmingDiscard?: boolean;
}

/** Edits the annotations of the viewed photo of a saved receipt. Changes are local until Save. */
export function useReceiptAnnotationSession(receiptId: string, viewedPhotoId: string | null) {
  const { haptics } = useDependencies();
  const canChangeSaved = useHasPermission('editReceipts');
  const { mutate, isPending } = useAnnotatePhoto();
  const [state, setState] = useState<SessionState | null>(null);

  function startSession({ id: photoId, annotations }: AnnotatedPhoto) {
    setState({ photoId, baseAnnotations: annotations, annotations });
  }

  if (state?.photoId !== viewedPhotoId) {
    return { startSession, session: undefined };
  }
  const { photoId, baseAnnotations, annotations } = state;
  const isDirty = diffAnnotations(baseAnnotations, annotations) !== null;
  const endSession = () => setState(null);

  // The response replaces the state, so a change made during the request would be lost.
  const setStateUnlessPending = (nextState: SessionState | null) => {
    if (!isPending) {
      setState(nextState);
    }
  };

  function handleResult(conflictingAnnotations: PhotoAnnotation[] | null) {
    if (conflictingAnnotations) {
      setState({
        photoId,
        baseAnnotations: conflictingAnnotations,
        annotations: mergeAnnotations(baseAnnotations, annotations, conflictingAnnotations),
        isMerged: true,
      });
    } else {
      haptics.playConfirmation();
      endSession();
    }
  }

  function saveAnnotations() {
    mutate({ receiptId, photoId, baseAnnotations, annotations }, { onSuccess: handleResult });
  }

  const session: AnnotationSession = {
    annotations,
    readOnlyIds: canChangeSaved ? [] : baseAnnotations.map(({ id }) => id),
    onChange: (changedAnnotations) =>
      setStateUnlessPending({ photoId, baseAnnotations, annotations: changedAnnotations }),
    onClose: () => setStateUnlessPending(isDirty ? { ...state, isConfirmingDiscard: true } : null),
    actions: (
      <SaveAnnotationsButton
        annotationCount={annotations.length}
        isMerged={state.isMerged}
        pending={isPending}
        onPress={isDirty ? saveAnnotations : endSession}
      />
    ),
    confirmation: state.isConfirmingDiscard ? (
      <DiscardAnnotationsConfirmation
        onCancel={() => setState({ ...state, isConfirmingDiscard: false })}
        onDiscard={endSession}
      />
    ) : undefined,
  };
  return { startSession, session };
}
