import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { nameSchema, phoneTextSchema } from '@shoe-repair/contract/field-schemas';
import {
  parsePhoneNumber,
  type CountryCode,
  type PhoneErrorReason,
} from '@shoe-repair/domain/phone-number';
import { z } from 'zod';

const PHONE_ERROR_MESSAGES: Record<PhoneErrorReason, MessageDescriptor> = {
  tooShort: msg`This phone number is too short.`,
  tooLong: msg`This phone number is too long.`,
  invalid: msg`This is not a valid phone number. Start a foreign one with + and its country code.`,
};

/** Parses a typed phone to E.164. */
export function createPhoneSchema(countryCode: CountryCode) {
  return phoneTextSchema.transform((text, context) => {
    const result = parsePhoneNumber(text, countryCode);
    if (!result.isValid) {
      context.addIssue(i18n.t(PHONE_ERROR_MESSAGES[result.reason]));
      return z.NEVER;
    }
    return result.phone;
  });
}

/** A customer's name and phone. `phone` is `null` once the user has chosen "No phone". */
export function createContactSchema(countryCode: CountryCode) {
  return z.object({
    name: nameSchema,
    phone: z
      .string()
      .trim()
      .min(1, { error: () => t`Enter a phone number, or choose “No phone”.` })
      .pipe(createPhoneSchema(countryCode))
      .nullable(),
  });
}
