import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import { FormProvider } from 'react-hook-form';
import { useAndroidBack } from '../../navigation/use-android-back';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FormScrollView } from '../../ui/form-scroll-view';
import { ScreenHeader } from '../../ui/screen-header';
import { CustomerField } from '../receipt-form/customer/customer-field';
import { DatesField } from '../receipt-form/dates-field';
import { ItemPriceField } from '../receipt-form/item-price-field';
import { PaymentFields } from '../receipt-form/payment-fields';
import { ServiceChipsField } from '../receipt-form/services/service-chips-field';
import { useReceiptForm } from '../receipt-form/use-receipt-form';
import { ReworkFields } from '../rework/rework-fields';
import { PhotosAndNotes } from './photos-and-notes';
import { QuickReceiptFooter } from './quick-receipt-footer';
import { ReceiptBatchRow } from './receipt-batch-row';
import { StepReceiptChip } from './step-receipt-chip';
import { useQuickReceiptPersistence } from './stored-quick-receipt';
import type { QuickReceiptFlow } from './use-quick-receipt-flow';

export function QuickReceiptForm({ flow }: { flow: QuickReceiptFlow }) {
  const { t } = useLingui();
  const form = useReceiptForm(flow.initialValues);
  const isFirstReceipt = flow.receiptBatch.length === 0;
  const { originalReceipt } = flow.initialValues;
  const firstReceiptTitle = originalReceipt ? t`Take in again` : t`New receipt`;
  useQuickReceiptPersistence(form, flow.receiptBatch);
  useAndroidBack(isFirstReceipt ? undefined : flow.closeForm);

  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={isFirstReceipt ? firstReceiptTitle : t`Next pair`}
        onClose={flow.closeForm}
        actions={isFirstReceipt && !flow.isRestored && !originalReceipt && <StepReceiptChip />}
      />
      <FormScrollView submitCount={form.formState.submitCount}>
        {flow.isRestored && (
          <Banner icon={History} message={t`Your unsaved receipt was restored.`} />
        )}
        {!isFirstReceipt && <ReceiptBatchRow receiptBatch={flow.receiptBatch} />}
        {originalReceipt ? (
          <ReworkFields receiptNumber={originalReceipt.number} />
        ) : (
          <CustomerField />
        )}
        <ServiceChipsField itemIndex={0} />
        <PhotosAndNotes />
        <DatesField />
        <Card>
          <ItemPriceField itemIndex={0} label={t`Total`} />
          <PaymentFields />
        </Card>
      </FormScrollView>
      <QuickReceiptFooter flow={flow} />
    </FormProvider>
  );
}
