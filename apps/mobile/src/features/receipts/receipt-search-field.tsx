import { useLingui } from '@lingui/react/macro';
import { MAX_SEARCH_QUERY_LENGTH } from '@shoe-repair/domain/limits';
import { SearchField } from '../../ui/search-field';
import { ScanButton } from '../tags/scan-button';

interface ReceiptSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function ReceiptSearchField(fieldProps: ReceiptSearchFieldProps) {
  const { t } = useLingui();
  return (
    <SearchField
      {...fieldProps}
      label={t`Search receipts`}
      placeholder={t`Number, name or phone`}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      trailing={<ScanButton />}
    />
  );
}
