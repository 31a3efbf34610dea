import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { KeyValueRow } from '../../ui/key-value-row';
import { ItemPriceField } from '../receipt-form/item-price-field';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

export function ItemPriceCard({ itemIndex }: { itemIndex: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const { control } = useReceiptFormContext();
  const services = useWatch({ control, name: `items.${itemIndex}.services` });
  return (
    <Card>
      {services.map(({ serviceId, name, price }) => (
        <KeyValueRow
          key={serviceId}
          label={name}
          value={format.formatAmount(format.parseAmount(price) ?? 0)}
        />
      ))}
      {services.length > 0 && <Divider />}
      <ItemPriceField itemIndex={itemIndex} label={t`Price`} />
    </Card>
  );
}
