import { useLingui } from '@lingui/react/macro';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormSelectField } from '../../forms/form-select-field';
import type { Regions } from './onboarding-queries';
import { getCountryOptions, getCurrencyOptions, getTimeZoneOptions } from './region-options';
import { suggestRegionSettings, type RegionSettings } from './suggest-region-settings';

interface RegionFieldsProps {
  regions: Regions;
  defaultSettings: RegionSettings;
  isCurrencyLocked?: boolean;
}

/** Requires a `FormProvider` whose form has the fields of `RegionSettings`. */
export function RegionFields({
  regions,
  defaultSettings,
  isCurrencyLocked = false,
}: RegionFieldsProps) {
  const { t } = useLingui();
  const form = useFormContext<Record<keyof RegionSettings, string>>();
  const countryCode = useWatch({ control: form.control, name: 'countryCode' });

  function applyCountrySuggestions(chosenCountryCode: string) {
    const { currency, timeZone } = suggestRegionSettings(
      regions,
      defaultSettings,
      chosenCountryCode,
    );
    const options = { shouldValidate: form.formState.isSubmitted };
    if (!isCurrencyLocked) {
      form.setValue('currency', currency, options);
    }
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
        hint={t`The currency cannot be changed once there is a receipt or a draft.`}
        options={getCurrencyOptions(regions)}
        disabled={isCurrencyLocked}
      />
      <FormSelectField
        control={form.control}
        name="timeZone"
        label={t`Time zone`}
        options={getTimeZoneOptions(regions, countryCode, defaultSettings.timeZone)}
      />
    </>
  );
}
