import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { View } from 'react-native';
import { RowGroup } from '../../ui/row-group';
import { rowStyles } from '../../ui/row-styles';
import { CustomerLink } from '../customers/customer-link';
import { ContactButtons } from './contact-buttons';
import { ReceiptDateRow } from './receipt-date-row';

export function CustomerCard({ receipt }: { receipt: ReceiptSummary }) {
  const { name, phone } = receipt.customer;
  return (
    <RowGroup>
      <View style={rowStyles.container}>
        <CustomerLink customer={receipt.customer} />
        {phone !== null && (
          <View style={rowStyles.trailing}>
            <ContactButtons customerName={name} phone={phone} />
          </View>
        )}
      </View>
      <ReceiptDateRow receipt={receipt} />
    </RowGroup>
  );
}
