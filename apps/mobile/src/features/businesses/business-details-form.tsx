import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { FormProvider } from 'react-hook-form';
import { QueryView } from '../../api/query-view';
import { FormTextField } from '../../forms/form-text-field';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useMembership } from '../../session/membership-context';
import { FormScrollView } from '../../ui/form-scroll-view';
import { ListSkeleton } from '../../ui/list-skeleton';
import { useRegionsQuery } from '../onboarding/onboarding-queries';
import { RegionFields } from '../onboarding/region-fields';
import { createBusinessDetailsSchema, getBusinessDetailsValues } from './business-details-schema';
import { SaveBusinessFooter } from './save-business-footer';

export function BusinessDetailsForm() {
  const { t } = useLingui();
  const { business } = useMembership();
  const regionsQuery = useRegionsQuery();
  const form = useSchemaForm(
    createBusinessDetailsSchema(business),
    getBusinessDetailsValues(business),
  );

  return (
    <FormProvider {...form}>
      <FormScrollView submitCount={form.formState.submitCount}>
        <FormTextField
          control={form.control}
          name="name"
          label={t`Business name`}
          icon={Store}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('address')}
        />
        <FormTextField
          control={form.control}
          name="address"
          label={t`Address`}
          placeholder={t`Optional`}
          icon={MapPin}
          autoComplete="street-address"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t`Phone`}
          placeholder={t`Optional`}
          hint={t`Customers see the name, address and phone on their receipt.`}
          icon={Phone}
          ltr
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
        />
        <QueryView query={regionsQuery} skeleton={<ListSkeleton rowCount={3} />}>
          {(regions) => (
            <RegionFields
              regions={regions}
              defaultSettings={business}
              isCurrencyLocked={business.isCurrencyLocked}
            />
          )}
        </QueryView>
      </FormScrollView>
      <SaveBusinessFooter
        hasUnsavedInput={form.formState.isDirty}
        handleSubmit={form.handleSubmit}
      />
    </FormProvider>
  );
}
