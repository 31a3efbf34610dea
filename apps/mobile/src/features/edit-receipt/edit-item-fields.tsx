import { useLingui } from '@lingui/react/macro';
import type { Item, Photo } from '@shoe-repair/contract/receipt';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { formatItemTitle } from '../receipt-form/format-item-title';
import { ItemDescriptionField } from '../receipt-form/item-description-field';
import { ItemPhotosField } from '../receipt-form/item-photos-field';
import { ItemPriceField } from '../receipt-form/item-price-field';
import { RemoveItemButton } from '../receipt-form/remove-item-button';
import { ServiceChipsField } from '../receipt-form/services/service-chips-field';
import { FinalItemCard } from './final-item-card';

interface EditItemFieldsProps {
  itemIndex: number;
  hasHeading: boolean;
  savedPhotos: Photo[];
  /** The stored item, if its description and services are final. */
  finalItem: Item | undefined;
  /** `undefined` if the item cannot be removed. */
  onRemove: ((itemIndex: number) => void) | undefined;
}

export function EditItemFields({
  itemIndex,
  hasHeading,
  savedPhotos,
  finalItem,
  onRemove,
}: EditItemFieldsProps) {
  const { t } = useLingui();
  return (
    <>
      {hasHeading && (
        <View style={styles.heading}>
          <Text role="heading" variant="heading" style={styles.title}>
            {formatItemTitle(itemIndex)}
          </Text>
          {onRemove && <RemoveItemButton itemIndex={itemIndex} onRemove={onRemove} />}
        </View>
      )}
      {finalItem ? (
        <FinalItemCard item={finalItem} />
      ) : (
        <>
          <ItemDescriptionField itemIndex={itemIndex} />
          <ServiceChipsField itemIndex={itemIndex} />
        </>
      )}
      <ItemPhotosField itemIndex={itemIndex} savedPhotos={savedPhotos} />
      <Card>
        <ItemPriceField itemIndex={itemIndex} label={t`Price`} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.md },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
