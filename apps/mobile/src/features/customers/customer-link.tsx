import { useLingui } from '@lingui/react/macro';
import type { CustomerContact } from '@shoe-repair/contract/customers';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useRequirePremium } from '../billing/use-require-premium';
import { CustomerPhone } from './customer-phone';

/** Row content with a name and phone. It opens the customer's page, or the Paywall on Free. */
export function CustomerLink({ customer }: { customer: CustomerContact }) {
  const { t } = useLingui();
  const router = useRouter();
  const requirePremium = useRequirePremium();
  return (
    <Pressable
      role="link"
      accessibilityHint={t`Opens the customer's page`}
      onPress={() => requirePremium(() => router.navigate(`/customers/${customer.id}`))}
      style={rowStyles.content}
    >
      <View style={styles.contact}>
        <View style={styles.nameLine}>
          <Text role="heading" weight="semibold" style={styles.name}>
            {customer.name}
          </Text>
          <Icon icon={ChevronRight} size={16} color="textMuted" />
        </View>
        <CustomerPhone phone={customer.phone} variant="small" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  contact: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
