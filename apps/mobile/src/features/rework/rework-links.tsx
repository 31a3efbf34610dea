import { t } from '@lingui/core/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function ReworkLinks({ receipt }: { receipt: Receipt }) {
  const router = useRouter();
  const links = listLinks(receipt);
  if (links.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {links.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={Repeat}
          title={title}
          onPress={() => router.navigate(`/receipts/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

function listLinks({ originalReceipt, reworkReceipts }: Receipt) {
  const reworkLinks = reworkReceipts.map(({ id, number: receiptNumber }) => ({
    id,
    title: t`Taken in again as receipt ${receiptNumber}`,
  }));
  if (!originalReceipt) {
    return reworkLinks;
  }
  const { id, number: receiptNumber } = originalReceipt;
  return [{ id, title: t`Rework of receipt ${receiptNumber}` }, ...reworkLinks];
}
