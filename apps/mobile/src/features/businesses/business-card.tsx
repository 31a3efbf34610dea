import { Trans, useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useIsOwner, useMembership } from '../../session/membership-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { AwningIllustration } from './awning-illustration';

export function BusinessCard() {
  const { t } = useLingui();
  const router = useRouter();
  const format = useFormat();
  const isOwner = useIsOwner();
  const { name, address, phone } = useMembership().business;

  return (
    <Card padded={false}>
      <AwningIllustration />
      <View style={styles.content}>
        <View style={styles.details}>
          <Text variant="heading">{name}</Text>
          {address !== null && (
            <Text variant="small" color="textMuted">
              {address}
            </Text>
          )}
          {phone !== null && (
            <Text variant="small" color="textMuted" ltr>
              {format.formatPhone(phone)}
            </Text>
          )}
          {isOwner && address === null && phone === null && (
            <Text variant="small" color="textMuted">
              <Trans>Add your phone and address to show them on receipts.</Trans>
            </Text>
          )}
        </View>
        {isOwner && (
          <IconButton
            icon={PencilLine}
            label={t`Edit business details`}
            onPress={() => router.navigate('/business/details')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  details: { flex: 1, gap: 2 },
});
