import { useLingui } from '@lingui/react/macro';
import { businessSettingsSchema } from '@shoe-repair/contract/businesses';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useMembership } from '../../session/membership-context';
import { FormScrollView } from '../../ui/form-scroll-view';
import { SectionHeader } from '../../ui/section-header';
import { OwnerScreen } from './owner-screen';
import { SampleReceipt } from './sample-receipt';
import { SaveBusinessFooter } from './save-business-footer';

const receiptFooterSchema = businessSettingsSchema.pick({ receiptFooter: true });

export function ReceiptFooterScreen() {
  const { t } = useLingui();
  const { business } = useMembership();
  const form = useSchemaForm(receiptFooterSchema, { receiptFooter: business.receiptFooter ?? '' });
  const receiptFooter = useWatch({ control: form.control, name: 'receiptFooter' });

  return (
    <OwnerScreen title={t`Receipt footer`}>
      <FormScrollView submitCount={form.formState.submitCount}>
        <FormTextField
          control={form.control}
          name="receiptFooter"
          label={t`Text at the bottom of every receipt`}
          placeholder={t`Open Monday to Saturday. Please collect your shoes within 60 days.`}
          multiline
        />
        <SectionHeader title={t`What your customers will see`} />
        <SampleReceipt receiptFooter={receiptFooter ?? ''} />
      </FormScrollView>
      <SaveBusinessFooter
        hasUnsavedInput={form.formState.isDirty}
        handleSubmit={form.handleSubmit}
      />
    </OwnerScreen>
  );
}
