import { businessSettingsSchema, type Business } from '@shoe-repair/contract/businesses';
import { formatPhoneNumber } from '@shoe-repair/domain/phone-number';
import { createPhoneSchema } from '../../forms/contact-schema';

export function getBusinessDetailsValues(business: Business) {
  const { name, phone, address, countryCode, currency, timeZone } = business;
  return {
    name,
    phone: phone === null ? '' : formatPhoneNumber(phone, countryCode),
    address: address ?? '',
    countryCode,
    currency,
    timeZone,
  };
}

export function createBusinessDetailsSchema(business: Business) {
  const storedValues = getBusinessDetailsValues(business);
  return businessSettingsSchema
    .omit({ language: true, receiptFooter: true, turnaroundDays: true })
    .transform((details, context) => {
      // An unedited phone is in the stored country's national format, even if the country changes.
      const { countryCode } = details.phone === storedValues.phone ? storedValues : details;
      const phoneResult = createPhoneSchema(countryCode).nullable().safeParse(details.phone);
      for (const { message } of phoneResult.error?.issues ?? []) {
        context.addIssue({ code: 'custom', path: ['phone'], message });
      }
      return { ...details, phone: phoneResult.data };
    });
}
