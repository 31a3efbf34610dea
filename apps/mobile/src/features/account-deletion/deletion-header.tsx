import { Plural, Trans, useLingui } from '@lingui/react/macro';
import { WITHDRAWAL_DAY_COUNT } from '@shoe-repair/contract/account-deletion';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../ui/icon-circle';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFormatErasureTime } from './use-format-erasure-time';

interface DeletionHeaderProps {
  /** Shown while `erasureAt` is `null`. */
  title: string;
  erasureAt: string | null;
}

export function DeletionHeader({ title, erasureAt }: DeletionHeaderProps) {
  const { t } = useLingui();
  return (
    <View style={styles.container}>
      <IconCircle icon={erasureAt ? Clock : Trash} tone="danger" size="large" />
      <Text role="heading" variant="title" align="center">
        {erasureAt ? t`Deletion is scheduled` : title}
      </Text>
      {erasureAt ? <ErasureTime erasureAt={erasureAt} /> : <WithdrawalPeriod />}
    </View>
  );
}

function ErasureTime({ erasureAt }: { erasureAt: string }) {
  const formatErasureTime = useFormatErasureTime();
  return (
    <>
      <Text weight="semibold" color="danger" align="center">
        {formatErasureTime(erasureAt)}
      </Text>
      <Text color="textMuted" align="center">
        <Trans>Until then everything works as usual, and you can withdraw the request.</Trans>
      </Text>
    </>
  );
}

function WithdrawalPeriod() {
  const dayCount = WITHDRAWAL_DAY_COUNT;
  return (
    <Text color="textMuted" align="center">
      <Plural
        value={dayCount}
        one="You confirm with a code that we email you, and have # day to change your mind."
        other="You confirm with a code that we email you, and have # days to change your mind."
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
});
