import { useLingui } from '@lingui/react/macro';
import { canGiveChange, type PaymentMethod } from '@shoe-repair/domain/payment';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormAmountField } from '../../forms/form-amount-field';
import { useFormat } from '../../i18n/use-format';
import { KeyValueRow } from '../../ui/key-value-row';
import { RowGroup } from '../../ui/row-group';
import { SPACING } from '../../ui/tokens';
import { PaymentMethodPicker } from './payment-method-picker';
import type { TenderForm } from './use-tender-form';

export function TenderFields({ form, tender }: TenderForm) {
  const { t } = useLingui();
  const format = useFormat();
  const { field: methodField } = useController({ control: form.control, name: 'method' });
  const isCash = canGiveChange(methodField.value);
  const { change = 0, remainingBalance = 0 } = tender ?? {};

  function changeMethod(method: PaymentMethod) {
    if (change > 0 && !canGiveChange(method)) {
      form.resetField('tenderedAmount');
    }
    form.clearErrors();
    methodField.onChange(method);
  }

  return (
    <>
      <PaymentMethodPicker value={methodField.value} onChange={changeMethod} />
      <RowGroup inset>
        <View style={styles.amountRow}>
          <FormAmountField
            control={form.control}
            name="tenderedAmount"
            label={isCash ? t`Cash given` : t`Amount`}
          />
        </View>
        {remainingBalance > 0 && (
          <KeyValueRow
            padded
            emphasized
            label={t`Left to pay`}
            value={format.formatAmount(remainingBalance)}
          />
        )}
        {remainingBalance === 0 && isCash && (
          <KeyValueRow
            padded
            emphasized
            label={t({ message: 'Change', context: 'cash returned to the customer' })}
            value={format.formatAmount(change)}
            valueColor={change > 0 ? 'text' : 'textMuted'}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm, paddingVertical: SPACING.sm },
});
