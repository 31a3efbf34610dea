import { useLingui } from '@lingui/react/macro';
import { RECEIPT_STATUSES, type ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useSearchText } from '../../api/use-search-text';
import { useSplitSelection } from '../../navigation/use-split-selection';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SplitLayout } from '../../ui/split-layout';
import { ReceiptDetailPane } from '../receipt-detail/receipt-detail-pane';
import { EmptyReceiptList } from './empty-receipt-list';
import { getRowVariant } from './get-row-variant';
import { ReceiptList } from './receipt-list';
import { useReceiptListQuery } from './receipt-queries';
import { ReceiptSearchField } from './receipt-search-field';
import { RECEIPT_STATUS_LABELS } from './receipt-status-labels';

export function AllReceiptsScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const [filter, setFilter] = useState<ReceiptStatus | 'all'>('all');
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const query = useReceiptListQuery(filter, searchQuery);
  const selection = useSplitSelection('/receipts', query.data?.[0]?.id);

  const header = (
    <>
      <ReceiptSearchField value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        <Chip
          label={t({ message: 'All', context: 'receipts of every status' })}
          selected={filter === 'all'}
          onPress={() => setFilter('all')}
        />
        {RECEIPT_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(RECEIPT_STATUS_LABELS[status])}
            selected={filter === status}
            onPress={() => setFilter(status)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <SplitLayout detail={<ReceiptDetailPane receiptId={selection.detailId} />}>
      <Screen>
        <ScreenHeader title={t`All receipts`} onBack={() => router.back()} />
        <ReceiptList
          query={query}
          rowVariant={getRowVariant(filter, searchQuery)}
          header={header}
          empty={<EmptyReceiptList listName={filter} searchQuery={searchQuery} />}
          selectedReceiptId={selection.selectedRowId}
          onOpenReceipt={selection.openRow}
        />
      </Screen>
    </SplitLayout>
  );
}
