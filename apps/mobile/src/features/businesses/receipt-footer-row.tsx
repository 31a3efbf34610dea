import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ListRow } from '../../ui/list-row';

export function ReceiptFooterRow() {
  const { t } = useLingui();
  const router = useRouter();
  return (
    <ListRow
      icon={ReceiptText}
      title={t`Receipt footer`}
      subtitle={t`Opening hours, terms or thanks`}
      onPress={() => router.navigate('/business/receipt-footer')}
    />
  );
}
