import { useLingui } from '@lingui/react/macro';
import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import type { PhotoReference } from '../photo-status';
import type { AnnotationSession } from './annotation-editor';

/** Edits the annotations of the viewed photo of a form. Each change goes to `onChange` at once. */
export function useFormAnnotationSession(
  viewedPhotoId: string | null,
  photoAnnotations: Record<string, PhotoAnnotation[]>,
  onChange: (photoId: string, annotations: PhotoAnnotation[]) => void,
) {
  const { t } = useLingui();
  const [photoId, setPhotoId] = useState<string>();
  const startSession = (photo: PhotoReference) => setPhotoId(photo.id);
  const endSession = () => setPhotoId(undefined);

  if (photoId !== viewedPhotoId) {
    return { startSession, session: undefined };
  }
  const session: AnnotationSession = {
    annotations: photoAnnotations[photoId] ?? [],
    onChange: (annotations) => onChange(photoId, annotations),
    onClose: endSession,
    actions: <Button label={t`Done`} onPress={endSession} />,
  };
  return { startSession, session };
}
