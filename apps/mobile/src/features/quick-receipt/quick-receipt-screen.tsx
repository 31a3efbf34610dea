import { useState } from 'react';
import { Screen } from '../../ui/screen';
import { useRouteCustomer } from '../receipt-form/customer/use-route-customer';
import type { ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { QuickReceiptForm } from './quick-receipt-form';
import { useStoredQuickReceiptQuery, type QuickReceipt } from './stored-quick-receipt';
import { UnsavedReceiptPrompt } from './unsaved-receipt-prompt';
import { useQuickReceiptFlow } from './use-quick-receipt-flow';

interface QuickReceiptScreenProps {
  /** Replaces the empty form. */
  prefilledValues?: ReceiptFormValues;
}

export function QuickReceiptScreen({ prefilledValues }: QuickReceiptScreenProps) {
  const { data: storedQuickReceipt = null, isPending } = useStoredQuickReceiptQuery();
  const routeCustomer = useRouteCustomer();
  const [isRestoreConfirmed, setIsRestoreConfirmed] = useState(false);
  const storedValues = storedQuickReceipt?.values;
  const requestedValues = prefilledValues ?? { customer: routeCustomer };

  if (storedValues && !isRestoreConfirmed && hasConflict(storedValues, requestedValues)) {
    return (
      <Screen>
        <UnsavedReceiptPrompt
          storedValues={storedValues}
          onContinue={() => setIsRestoreConfirmed(true)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {!isPending && (
        <QuickReceiptContent stored={storedQuickReceipt} prefilledValues={prefilledValues} />
      )}
    </Screen>
  );
}

function QuickReceiptContent({
  stored,
  prefilledValues,
}: QuickReceiptScreenProps & { stored: QuickReceipt | null }) {
  const flow = useQuickReceiptFlow(stored, prefilledValues);
  return <QuickReceiptForm key={flow.initialValues.id} flow={flow} />;
}

/** Whether restoring `storedValues` would replace the requested customer or rework. */
function hasConflict(
  storedValues: ReceiptFormValues,
  { customer, originalReceipt }: Pick<ReceiptFormValues, 'customer' | 'originalReceipt'>,
): boolean {
  if (customer.mode !== 'saved') {
    return false;
  }
  const isSameCustomer =
    storedValues.customer.mode === 'saved' && storedValues.customer.id === customer.id;
  return !isSameCustomer || storedValues.originalReceipt?.id !== originalReceipt?.id;
}
