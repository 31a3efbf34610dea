import { Trans, useLingui } from '@lingui/react/macro';
import type { Payment } from '@shoe-repair/contract/receipt';
import { getSignedAmount } from '@shoe-repair/domain/payment';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/icon-button';
import { IconCircle } from '../../ui/icon-circle';
import { RowGroup } from '../../ui/row-group';
import { rowStyles } from '../../ui/row-styles';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFormatAttribution } from '../receipts/use-format-attribution';
import { getPaymentTitle } from './get-payment-title';
import { PAYMENT_METHOD_ICONS } from './payment-method-icons';

interface PaymentListProps {
  payments: readonly Payment[];
  onVoid: (payment: Payment) => void;
}

export function PaymentList({ payments, onVoid }: PaymentListProps) {
  const { t } = useLingui();
  if (payments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t`Payments`} />
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onVoid={() => onVoid(payment)} />
        ))}
      </RowGroup>
    </>
  );
}

function PaymentRow({ payment, onVoid }: { payment: Payment; onVoid: () => void }) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const formatAttribution = useFormatAttribution();
  const { voidReason } = payment;
  const isVoided = payment.voidedAt !== null;
  const amount = formatAmount(payment.amount);
  const textProps = isVoided ? ({ color: 'textMuted', style: styles.voided } as const) : {};

  return (
    <View style={rowStyles.container}>
      <View accessible style={[rowStyles.content, !isVoided && styles.contentBeforeButton]}>
        <IconCircle icon={PAYMENT_METHOD_ICONS[payment.method]} />
        <View style={styles.lines}>
          <View style={styles.titleLine}>
            <Text weight="semibold" {...textProps}>
              {formatAmount(getSignedAmount(payment))}
            </Text>
            <Text {...textProps}>{getPaymentTitle(payment)}</Text>
          </View>
          <Text variant="small" color="textMuted">
            {formatAttribution(payment.memberName, payment.paidAt)}
          </Text>
          {isVoided && (
            <Text variant="small" color="danger">
              {voidReason ? <Trans>Voided: {voidReason}</Trans> : <Trans>Voided</Trans>}
            </Text>
          )}
        </View>
      </View>
      {!isVoided && (
        <IconButton
          icon={Undo2}
          variant="ghost"
          color="textMuted"
          label={
            payment.kind === 'refund' ? t`Void refund of ${amount}` : t`Void payment of ${amount}`
          }
          onPress={onVoid}
          style={styles.voidButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  contentBeforeButton: { paddingEnd: 0 },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  voided: { textDecorationLine: 'line-through' },
  voidButton: { marginEnd: SPACING.xs },
});
