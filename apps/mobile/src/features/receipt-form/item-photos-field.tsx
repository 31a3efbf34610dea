import type { ComponentProps } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { PhotoField } from '../photos/photo-field';
import { useReceiptFormContext } from './use-receipt-form';

type ItemPhotosFieldProps = Pick<
  ComponentProps<typeof PhotoField>,
  'layout' | 'savedPhotos' | 'trailing'
> & {
  itemIndex: number;
  /** Called after a photo has been added to the form or removed from it. */
  onPhotosChange?: () => void;
};

export function ItemPhotosField({
  itemIndex,
  onPhotosChange,
  ...fieldProps
}: ItemPhotosFieldProps) {
  const { control } = useReceiptFormContext();
  const receiptId = useWatch({ control, name: 'id' });
  const { value, onChange } = useController({ control, name: `items.${itemIndex}.photoIds` }).field;

  function changePhotos(photoIds: string[]) {
    onChange(photoIds);
    onPhotosChange?.();
  }

  return <PhotoField {...fieldProps} receiptId={receiptId} value={value} onChange={changePhotos} />;
}
