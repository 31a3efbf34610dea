import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useSplitSelection } from '../../navigation/use-split-selection';
import { Button } from '../../ui/button';
import { FloatingActionButton } from '../../ui/floating-action-button';
import { Screen } from '../../ui/screen';
import { SplitLayout } from '../../ui/split-layout';
import { UnsavedReceiptBanner } from '../quick-receipt/unsaved-receipt-banner';
import { ReceiptDetailPane } from '../receipt-detail/receipt-detail-pane';
import { EmptyReceiptList } from '../receipts/empty-receipt-list';
import { getRowVariant } from '../receipts/get-row-variant';
import { ReceiptList } from '../receipts/receipt-list';
import { ReceiptSearchField } from '../receipts/receipt-search-field';
import { HomeListChips } from './home-list-chips';
import { HomeTitle } from './home-title';
import { useHomeList } from './use-home-list';

export function HomeScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { query, listName, selectList, searchText, setSearchText, searchQuery } = useHomeList();
  const firstReceipt = query.data?.[0];
  const selection = useSplitSelection('/receipts', firstReceipt?.id);
  const hasNoReceipts = listName === 'recent' && query.data?.length === 0;

  const header = (
    <>
      <HomeTitle />
      <UnsavedReceiptBanner />
      {!hasNoReceipts && (
        <>
          <ReceiptSearchField value={searchText} onChangeText={setSearchText} />
          <HomeListChips listName={listName} onSelect={selectList} />
        </>
      )}
    </>
  );
  const footer = listName === 'recent' && firstReceipt && (
    <Button
      label={t`See all receipts`}
      variant="surface"
      onPress={() => router.navigate('/receipts')}
    />
  );

  return (
    <SplitLayout detail={<ReceiptDetailPane receiptId={selection.detailId} />}>
      <Screen>
        <ReceiptList
          query={query}
          rowVariant={getRowVariant(listName, searchQuery)}
          header={header}
          footer={footer}
          empty={<EmptyReceiptList listName={listName} searchQuery={searchQuery} />}
          selectedReceiptId={selection.selectedRowId}
          onOpenReceipt={selection.openRow}
          hasFloatingAction
        />
        {!hasNoReceipts && (
          <FloatingActionButton
            label={t`New receipt`}
            icon={Plus}
            onPress={() => router.navigate('/receipts/new')}
          />
        )}
      </Screen>
    </SplitLayout>
  );
}
