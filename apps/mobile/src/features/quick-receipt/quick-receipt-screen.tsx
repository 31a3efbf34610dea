import { Screen } from '../../ui/screen';
import type { ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { QuickReceiptForm } from './quick-receipt-form';
import { useStoredQuickReceiptQuery, type QuickReceipt } from './stored-quick-receipt';
import { useQuickReceiptFlow } from './use-quick-receipt-flow';

interface QuickReceiptScreenProps {
  /** Replaces the empty form. An unsaved receipt from before a restart takes precedence. */
  prefilledValues?: ReceiptFormValues;
}

export function QuickReceiptScreen({ prefilledValues }: QuickReceiptScreenProps) {
  const { data: storedQuickReceipt = null, isPending } = useStoredQuickReceiptQuery();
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
