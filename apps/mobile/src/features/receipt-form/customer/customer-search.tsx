import { useLingui } from '@lingui/react/macro';
import { MAX_SEARCH_QUERY_LENGTH } from '@shoe-repair/domain/limits';
import { isPhoneText } from '@shoe-repair/domain/phone-number';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useController } from 'react-hook-form';
import { getSearchResults } from '../../../api/get-search-results';
import { Banner } from '../../../ui/banner';
import { Field } from '../../../ui/field';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { RowGroup } from '../../../ui/row-group';
import { SearchField } from '../../../ui/search-field';
import type { CustomerValues } from '../receipt-form-values';
import { useReceiptFormContext } from '../use-receipt-form';
import { useCustomerSuggestionsQuery } from './customer-suggestion-queries';
import { CustomerSummaryRow } from './customer-summary-row';
import { useKnownPhone } from './use-known-phone';

export function CustomerSearch({ onChange }: { onChange: (customer: CustomerValues) => void }) {
  const { t } = useLingui();
  const { control } = useReceiptFormContext();
  const {
    field: { ref, value, onChange: changeQuery },
    fieldState,
  } = useController({ control, name: 'customer.query' });
  const text = value.trim();
  const suggestionsQuery = useCustomerSuggestionsQuery(text);
  useKnownPhone(text, (customer) => onChange({ mode: 'saved', ...customer }));

  function startNewCustomer() {
    const contact = isPhoneText(text) ? { name: '', phone: text } : { name: text, phone: '' };
    onChange({ mode: 'new', ...contact });
  }

  return (
    <>
      <Field error={fieldState.error?.message}>
        <SearchField
          ref={ref}
          label={t`Customer's name or phone`}
          value={value}
          onChangeText={changeQuery}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          autoFocus
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={startNewCustomer}
          trailing={
            value === '' && (
              <IconButton
                icon={UserRoundPlus}
                label={t`New customer`}
                variant="ghost"
                onPress={startNewCustomer}
              />
            )
          }
        />
      </Field>
      {text !== '' && (
        <RowGroup>
          {getSearchResults(suggestionsQuery)?.map((customer) => (
            <CustomerSummaryRow
              key={customer.id}
              customer={customer}
              onPress={() => onChange({ mode: 'saved', ...customer })}
            />
          ))}
          <ListRow
            icon={UserRoundPlus}
            title={t`New customer`}
            subtitle={text}
            onPress={startNewCustomer}
          />
        </RowGroup>
      )}
      {suggestionsQuery.isError && (
        <Banner
          tone="warning"
          message={t`Saved customers could not be searched.`}
          action={{ label: t`Retry`, onPress: () => void suggestionsQuery.refetch() }}
        />
      )}
    </>
  );
}
