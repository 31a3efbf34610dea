import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import type { ComponentProps } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '../../ui/field';
import { PhotoField } from '../photos/photo-field';
import { useReceiptFormContext } from './use-receipt-form';

type ItemPhotosFieldProps = Pick<
  ComponentProps<typeof PhotoField>,
  'layout' | 'savedPhotos' | 'trailing'
> & {
  itemIndex: number;
  hint?: string;
  /** Called after a photo has been added to the form, annotated or removed. */
  onPhotosChange?: () => void;
};

export function ItemPhotosField({
  itemIndex,
  hint,
  onPhotosChange,
  ...fieldProps
}: ItemPhotosFieldProps) {
  const { control } = useReceiptFormContext();
  const receiptId = useWatch({ control, name: 'id' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: `items.${itemIndex}.photoIds` });
  const {
    field: { value: photoAnnotations, onChange: setPhotoAnnotations },
  } = useController({
    control,
    name: `items.${itemIndex}.photoAnnotations`,
    rules: { deps: `items.${itemIndex}.photoIds` },
  });

  function changePhotos(photoIds: string[]) {
    onChange(photoIds);
    onPhotosChange?.();
  }

  function changeAnnotations(photoId: string, annotations: PhotoAnnotation[]) {
    setPhotoAnnotations({ ...photoAnnotations, [photoId]: annotations });
    onPhotosChange?.();
  }

  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <PhotoField
        {...fieldProps}
        receiptId={receiptId}
        value={value}
        onChange={changePhotos}
        photoAnnotations={photoAnnotations}
        onAnnotationsChange={changeAnnotations}
      />
    </Field>
  );
}
