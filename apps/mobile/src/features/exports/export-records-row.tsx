import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { ListRow } from '../../ui/list-row';

export function ExportRecordsRow() {
  const { t } = useLingui();
  const router = useRouter();
  return (
    <ListRow
      icon={Download}
      title={t`Export records`}
      subtitle={t`Customers, receipts and payments`}
      onPress={() => router.navigate('/business/export')}
    />
  );
}
