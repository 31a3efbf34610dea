import type { CustomerSuggestion } from '@shoe-repair/contract/customers';
import { parsePhoneNumber } from '@shoe-repair/domain/phone-number';
import { useEffect, useEffectEvent } from 'react';
import { useMembership } from '../../../session/membership-context';
import { useCustomerSuggestionsQuery } from './customer-suggestion-queries';

/** Calls `onMatch` when `text` is the whole phone number of a saved customer. */
export function useKnownPhone(text: string, onMatch: (customer: CustomerSuggestion) => void): void {
  const result = parsePhoneNumber(text, useMembership().business.countryCode);
  const phone = result.isValid ? result.phone : '';
  const customer = useCustomerSuggestionsQuery(phone).data?.find((row) => row.phone === phone);

  const reportMatch = useEffectEvent(onMatch);
  useEffect(() => {
    if (customer) {
      reportMatch(customer);
    }
  }, [customer]);
}
