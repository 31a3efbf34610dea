import { useLingui } from '@lingui/react/macro';
import { MAX_SEARCH_QUERY_LENGTH } from '@shoe-repair/domain/limits';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRefetchQueries } from '../../api/use-refetch-queries';
import { useSearchText } from '../../api/use-search-text';
import { useSplitSelection } from '../../navigation/use-split-selection';
import { FloatingActionButton } from '../../ui/floating-action-button';
import { LargeTitleHeader } from '../../ui/large-title-header';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SplitLayout } from '../../ui/split-layout';
import { ImportButton } from '../customer-import/import-button';
import { CUSTOMERS_QUERY_KEY } from '../receipts/receipt-cache';
import { CustomerList } from './customer-list';
import { useCustomerListQuery } from './customer-queries';
import { CustomersGuard } from './customers-guard';
import { CustomerDetailPane } from './detail/customer-detail-pane';
import { EmptyCustomerList } from './empty-customer-list';

export function CustomersScreen() {
  return (
    <CustomersGuard>
      <CustomerDirectory />
    </CustomersGuard>
  );
}

function CustomerDirectory() {
  const { t } = useLingui();
  const router = useRouter();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const query = useCustomerListQuery(searchQuery);
  const refetchCustomers = useRefetchQueries(CUSTOMERS_QUERY_KEY);
  const selection = useSplitSelection('/customers', query.data?.[0]?.id);
  const hasNoCustomers = searchText === '' && query.data?.length === 0;
  const addAction = {
    label: t`Add customer`,
    icon: Plus,
    onPress: () => router.navigate('/customers/new'),
  };

  const header = (
    <>
      <LargeTitleHeader title={t`Customers`} actions={<ImportButton />} />
      {!hasNoCustomers && (
        <SearchField
          label={t`Search customers`}
          placeholder={t`Name or phone`}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </>
  );

  return (
    <SplitLayout detail={<CustomerDetailPane customerId={selection.detailId} />}>
      <Screen>
        <CustomerList
          query={query}
          header={header}
          empty={<EmptyCustomerList searchQuery={searchQuery} addAction={addAction} />}
          selectedCustomerId={selection.selectedRowId}
          onOpenCustomer={selection.openRow}
          onRefresh={refetchCustomers}
          hasFloatingAction
        />
        {!hasNoCustomers && <FloatingActionButton {...addAction} />}
      </Screen>
    </SplitLayout>
  );
}
