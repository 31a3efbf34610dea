import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { SPACING } from '../../../ui/tokens';
import type { CustomerValues } from '../receipt-form-values';
import { EMPTY_CUSTOMER } from '../use-form-values-factory';
import { useReceiptFormContext } from '../use-receipt-form';
import { CustomerSearch } from './customer-search';
import { CustomerSummaryRow } from './customer-summary-row';
import { NewCustomerFields } from './new-customer-fields';

export function CustomerField() {
  const { t } = useLingui();
  const { control, clearErrors, setValue } = useReceiptFormContext();
  const customer = useWatch({ control, name: 'customer' });

  function changeCustomer(nextCustomer: CustomerValues) {
    clearErrors('customer');
    setValue('customer', nextCustomer, { shouldDirty: true });
  }

  switch (customer.mode) {
    case 'search':
      return <CustomerSearch onChange={changeCustomer} />;
    case 'new':
      return <NewCustomerFields customer={customer} onChange={changeCustomer} />;
    case 'saved':
      return (
        <Card padded={false}>
          <CustomerSummaryRow
            customer={customer}
            trailing={
              <IconButton
                icon={X}
                label={t`Change customer`}
                variant="ghost"
                color="textMuted"
                onPress={() => changeCustomer(EMPTY_CUSTOMER)}
                style={styles.changeButton}
              />
            }
          />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  changeButton: { marginHorizontal: -SPACING.md },
});
