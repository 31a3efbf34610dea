import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { CenteredEmptyState } from '../../ui/centered-empty-state';
import { Illustration } from '../../ui/illustration';

export function FirstReceiptPrompt() {
  const { t } = useLingui();
  const router = useRouter();
  return (
    <CenteredEmptyState
      illustration={<Illustration pictures={['hikingBoot', 'mansShoe', 'womansBoot']} />}
      title={t`No receipts yet — create your first`}
      message={t`A name, a service and a pickup day are all it takes.`}
      action={{
        label: t`New receipt`,
        icon: Plus,
        onPress: () => router.navigate('/receipts/new'),
      }}
    />
  );
}
