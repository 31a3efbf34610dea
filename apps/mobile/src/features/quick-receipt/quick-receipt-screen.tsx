import { Screen } from '../../ui/screen';
import { QuickReceiptForm } from './quick-receipt-form';
import { useStoredQuickReceiptQuery, type QuickReceipt } from './stored-quick-receipt';
import { useQuickReceiptFlow } from './use-quick-receipt-flow';

export function QuickReceiptScreen() {
  const { data: storedQuickReceipt = null, isPending } = useStoredQuickReceiptQuery();
  return <Screen>{!isPending && <QuickReceiptContent stored={storedQuickReceipt} />}</Screen>;
}

function QuickReceiptContent({ stored }: { stored: QuickReceipt | null }) {
  const flow = useQuickReceiptFlow(stored);
  return <QuickReceiptForm key={flow.initialValues.id} flow={flow} />;
}
