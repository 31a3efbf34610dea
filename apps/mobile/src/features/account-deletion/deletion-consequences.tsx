import { useLingui } from '@lingui/react/macro';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function BusinessConsequences() {
  const { t } = useLingui();
  return (
    <RowGroup>
      <ListRow
        icon={ReceiptText}
        title={t`All records are erased for good`}
        subtitle={t`Receipts, customers, payments and photos`}
      />
      <ListRow
        icon={Users}
        title={t`Your team loses access`}
        subtitle={t`Employees keep their own accounts`}
      />
      <ListRow
        icon={CreditCard}
        title={t`Any subscription is cancelled`}
        subtitle={t`You are not charged after the deletion`}
      />
    </RowGroup>
  );
}

export function AccountConsequences() {
  const { t } = useLingui();
  return (
    <RowGroup>
      <ListRow
        icon={UserX}
        title={t`Your details are erased for good`}
        subtitle={t`Your name and email address`}
      />
      <ListRow
        icon={ReceiptText}
        title={t`Receipts stay with the shop`}
        subtitle={t`They show “Former employee” instead of your name`}
      />
    </RowGroup>
  );
}
