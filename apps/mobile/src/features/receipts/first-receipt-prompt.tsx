import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Illustration } from '../../ui/illustration';

/** A list does not stretch its empty component, so this height centers the prompt. */
const WINDOW_HEIGHT_FRACTION = 0.65;

export function FirstReceiptPrompt() {
  const { t } = useLingui();
  const router = useRouter();
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: height * WINDOW_HEIGHT_FRACTION }}>
      <EmptyState
        illustration={<Illustration pictures={['hikingBoot', 'mansShoe', 'womansBoot']} />}
        title={t`No receipts yet — create your first`}
        message={t`A name, a service and a pickup day are all it takes.`}
        action={{
          label: t`New receipt`,
          icon: Plus,
          onPress: () => router.navigate('/receipts/new'),
        }}
      />
    </View>
  );
}
