import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useIsPremium } from '../../session/membership-context';
import { ListRow } from '../../ui/list-row';
import { useRequirePremium } from '../billing/use-require-premium';

export function ImportCustomersRow() {
  const { t } = useLingui();
  const router = useRouter();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  return (
    <ListRow
      icon={FileUp}
      title={t`Import customers`}
      subtitle={isPremium ? t`From an Excel or CSV file` : t`This needs Premium.`}
      onPress={() => requirePremium(() => router.navigate('/customers/import'))}
    />
  );
}
