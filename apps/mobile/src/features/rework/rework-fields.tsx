import { useLingui } from '@lingui/react/macro';
import Repeat from 'lucide-react-native/icons/repeat';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { CustomerSummaryRow } from '../receipt-form/customer/customer-summary-row';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

/** Replaces the customer field, because a rework keeps the customer of receipt `receiptNumber`. */
export function ReworkFields({ receiptNumber }: { receiptNumber: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const { control, setValue } = useReceiptFormContext();
  const [customer, description, price] = useWatch({
    control,
    name: ['customer', 'items.0.description', 'items.0.price'],
  });

  function setIsFree(isFree: boolean) {
    setValue('items.0.price', isFree ? format.formatAmountInput(0) : null, { shouldDirty: true });
  }

  return (
    <RowGroup>
      {customer.mode === 'saved' && <CustomerSummaryRow customer={customer} />}
      <ListRow
        icon={Repeat}
        title={t`Rework of receipt ${receiptNumber}`}
        subtitle={description || undefined}
      />
      <SwitchRow
        title={t`Free of charge`}
        value={price !== null && format.parseAmount(price) === 0}
        onValueChange={setIsFree}
      />
    </RowGroup>
  );
}
