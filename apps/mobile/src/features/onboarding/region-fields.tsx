import { useLingui } from '@lingui/react/macro';
import type { createBusinessEndpoint } from '@shoe-repair/contract/businesses';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { DeviceLocale } from '../../adapters/device-locale';
import { FormSelectField } from '../../forms/form-select-field';
import type { Regions } from './onboarding-queries';
import { getCountryOptions, getCurrencyOptions, getTimeZoneOptions } from './region-options';
import { suggestRegionSettings } from './suggest-region-settings';

interface RegionFieldsProps {
  form: UseFormReturn<EndpointInput<typeof createBusinessEndpoint>>;
  regions: Regions;
  deviceLocale: DeviceLocale;
}

export function RegionFields({ form, regions, deviceLocale }: RegionFieldsProps) {
  const { t } = useLingui();
  const countryCode = useWatch({ control: form.control, name: 'countryCode' });

  function applyCountrySuggestions(chosenCountryCode: string) {
    const { currency, timeZone } = suggestRegionSettings(regions, deviceLocale, chosenCountryCode);
    const options = { shouldValidate: form.formState.isSubmitted };
    form.setValue('currency', currency, options);
    form.setValue('timeZone', timeZone, options);
  }

  return (
    <>
      <FormSelectField
        control={form.control}
        name="countryCode"
        label={t`Country`}
        options={getCountryOptions(regions)}
        onValueChange={applyCountrySuggestions}
      />
      <FormSelectField
        control={form.control}
        name="currency"
        label={t`Currency`}
        hint={t`The currency cannot be changed after the first receipt.`}
        options={getCurrencyOptions(regions)}
      />
      <FormSelectField
        control={form.control}
        name="timeZone"
        label={t`Time zone`}
        options={getTimeZoneOptions(regions, countryCode, deviceLocale.timeZone)}
      />
    </>
  );
}
