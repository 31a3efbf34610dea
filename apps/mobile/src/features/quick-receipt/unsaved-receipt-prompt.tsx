import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { formatList } from '../../i18n/format-list';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { usePhotoQueue } from '../photos/photo-queue-context';
import type { ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { useDeleteStoredQuickReceipt } from './stored-quick-receipt';

interface UnsavedReceiptPromptProps {
  storedValues: ReceiptFormValues;
  onContinue: () => void;
}

/** The device stores one form, so the user continues or discards it before starting another. */
export function UnsavedReceiptPrompt({ storedValues, onContinue }: UnsavedReceiptPromptProps) {
  const { t } = useLingui();
  const router = useRouter();
  const photoQueue = usePhotoQueue();
  const deleteStoredQuickReceipt = useDeleteStoredQuickReceipt();

  function discardStoredForm() {
    photoQueue.discardPhotos(storedValues.items.flatMap((item) => item.photoIds));
    deleteStoredQuickReceipt();
  }

  return (
    <>
      <ScreenHeader title={t`New receipt`} onClose={() => router.back()} />
      <ScreenScrollView>
        <EmptyState
          icon={History}
          title={t`You have a receipt that is not saved yet.`}
          message={summarizeForm(storedValues)}
        />
      </ScreenScrollView>
      <Footer>
        <Button label={t`Continue that receipt`} onPress={onContinue} />
        <Button
          label={t`Discard it and start a new one`}
          variant="secondary"
          onPress={discardStoredForm}
        />
      </Footer>
    </>
  );
}

function summarizeForm({ customer, items }: ReceiptFormValues): string {
  const customerText = customer.mode === 'search' ? customer.query : customer.name;
  const serviceNames = items.flatMap((item) => item.services.map(({ name }) => name));
  return [customerText, formatList(serviceNames)].filter(Boolean).join('\n');
}
