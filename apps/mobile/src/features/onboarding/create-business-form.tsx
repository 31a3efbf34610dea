import { useLingui } from '@lingui/react/macro';
import { createBusinessEndpoint } from '@shoe-repair/contract/businesses';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { FormProvider } from 'react-hook-form';
import { useDependencies } from '../../app-dependencies';
import { FormSelectField } from '../../forms/form-select-field';
import { FormTextField } from '../../forms/form-text-field';
import { SaveButton } from '../../forms/save-button';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSchemaForm } from '../../forms/use-schema-form';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { Footer } from '../../ui/footer';
import { FormScrollView } from '../../ui/form-scroll-view';
import { useInterfaceLanguage } from '../../ui/use-interface-language';
import { useCreateBusiness, type Regions } from './onboarding-queries';
import { RegionFields } from './region-fields';
import { suggestRegionSettings } from './suggest-region-settings';

export function CreateBusinessForm({ regions }: { regions: Regions }) {
  const { t } = useLingui();
  const deviceLocale = useDependencies().getDeviceLocale();
  const form = useSchemaForm(createBusinessEndpoint.input, {
    name: '',
    ownerName: '',
    language: useInterfaceLanguage(),
    ...suggestRegionSettings(regions, deviceLocale, deviceLocale.countryCode),
  });
  const createBusiness = useCreateBusiness();
  const { discardSheet } = useDiscardConfirmation(form.formState.isDirty);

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
          onSubmitEditing={() => form.setFocus('ownerName')}
        />
        <FormTextField
          control={form.control}
          name="ownerName"
          label={t`Your name`}
          icon={UserRound}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
        <RegionFields regions={regions} defaultSettings={deviceLocale} />
        <FormSelectField
          control={form.control}
          name="language"
          label={t`Business language`}
          hint={t`Receipts and messages to customers use this language.`}
          options={LANGUAGE_OPTIONS}
        />
      </FormScrollView>
      <Footer>
        <SaveButton
          label={t`Create business`}
          pending={createBusiness.isPending}
          onPress={form.handleSubmit((input) => createBusiness.mutate(input))}
        />
      </Footer>
      {discardSheet}
    </FormProvider>
  );
}
