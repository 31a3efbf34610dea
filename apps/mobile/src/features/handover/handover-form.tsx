import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { listActiveItems, suggestHandoverItems } from '@shoe-repair/domain/item-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { SaveButton } from '../../forms/save-button';
import { Banner } from '../../ui/banner';
import { HandoverHeader } from './handover-header';
import { HandoverItemPicker } from './handover-item-picker';
import { HandoverPaymentForm } from './handover-payment-form';
import { OtherReadyReceiptsBanner } from './other-ready-receipts-banner';
import type { Handover } from './use-hand-over-receipt';

interface HandoverFormProps {
  receipt: ReceiptSummary;
  initialItemId: string | undefined;
  pending: boolean;
  /** `itemIds` is `undefined` if every active item is handed over. */
  onSubmit: (handover: Handover, itemIds: string[] | undefined) => void;
}

export function HandoverForm({ receipt, initialItemId, pending, onSubmit }: HandoverFormProps) {
  const { t } = useLingui();
  const [itemIds, setItemIds] = useState(() =>
    initialItemId ? [initialItemId] : suggestHandoverItems(receipt.items).map((item) => item.id),
  );
  const isPartial = itemIds.length < listActiveItems(receipt.items).length;
  const submitProps = { pending, disabled: itemIds.length === 0 };
  const submitHandover = (handover: Handover) =>
    onSubmit(handover, isPartial ? itemIds : undefined);

  return (
    <>
      <HandoverHeader receipt={receipt} />
      <OtherReadyReceiptsBanner receiptId={receipt.id} />
      {receipt.items.length > 1 && (
        <HandoverItemPicker
          receipt={receipt}
          value={itemIds}
          disabled={pending}
          onChange={setItemIds}
        />
      )}
      {receipt.balance > 0 ? (
        <HandoverPaymentForm {...submitProps} balance={receipt.balance} onSubmit={submitHandover} />
      ) : (
        <>
          <Banner tone="success" icon={CircleCheck} message={t`Nothing is left to pay.`} />
          <SaveButton
            {...submitProps}
            label={t`Hand over`}
            onPress={() => submitHandover({ tender: null, unpaidBalance: 0 })}
          />
        </>
      )}
    </>
  );
}
