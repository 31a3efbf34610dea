import { useLingui } from '@lingui/react/macro';
import type { MutationStatus } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

export function DraftSaveStatus({
  status,
  onRetry,
}: {
  status: MutationStatus;
  onRetry: () => void;
}) {
  const { t } = useLingui();
  const { isDirty } = useFormState({ control: useReceiptFormContext().control });
  if (status === 'idle' || (status === 'success' && isDirty)) {
    return null;
  }
  if (status === 'error') {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        message={t`The draft could not be saved. What you entered is still here.`}
        action={{ label: t`Retry`, onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Icon icon={status === 'pending' ? CloudUpload : CloudCheck} size={18} color="textMuted" />
      <Text variant="small" color="textMuted">
        {status === 'pending' ? t`Saving draft…` : t`Draft saved`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
