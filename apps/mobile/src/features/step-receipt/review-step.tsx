import { useLingui } from '@lingui/react/macro';
import type { Photo } from '@shoe-repair/contract/receipt';
import Calendar from 'lucide-react-native/icons/calendar';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { KeyValueRow } from '../../ui/key-value-row';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { AddItemButton } from '../receipt-form/add-item-button';
import { CustomerSummaryRow } from '../receipt-form/customer/customer-summary-row';
import { PaymentFields } from '../receipt-form/payment-fields';
import { useFormTotal } from '../receipt-form/use-form-total';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';
import { ItemSummaryList } from './item-summary-list';
import type { StepNavigation } from './use-step-navigation';

export function ReviewStep({
  steps,
  savedPhotos,
}: {
  steps: StepNavigation;
  savedPhotos: Photo[];
}) {
  const { t } = useLingui();
  const format = useFormat();
  const total = useFormTotal();
  const { control } = useReceiptFormContext();
  const [customer, date, notes] = useWatch({ control, name: ['customer', 'pickupDate', 'notes'] });
  const pickupDate = format.formatDate(date, 'weekdayDayMonth');
  return (
    <>
      <RowGroup>
        {customer.mode !== 'search' && (
          <CustomerSummaryRow
            customer={customer}
            onPress={() => steps.jumpToPosition({ step: 'customer', itemIndex: 0 })}
          />
        )}
        <ListRow
          icon={Calendar}
          title={t`Pickup ${pickupDate}`}
          subtitle={notes.trim()}
          onPress={() => steps.jumpToPosition({ step: 'pickup', itemIndex: 0 })}
        />
      </RowGroup>
      <ItemSummaryList savedPhotos={savedPhotos} onSelect={steps.jumpToPosition} />
      <AddItemButton itemCount={steps.itemCount} onAdd={steps.addItem} />
      <Card>
        <KeyValueRow label={t`Total`} value={format.formatAmount(total)} emphasized />
        <PaymentFields />
      </Card>
    </>
  );
}
