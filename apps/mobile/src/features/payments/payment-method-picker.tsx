import { useLingui } from '@lingui/react/macro';
import { PAYMENT_METHODS, type PaymentMethod } from '@shoe-repair/domain/payment';
import { SegmentedControl } from '../../ui/segmented-control';
import { PAYMENT_METHOD_ICONS } from './payment-method-icons';
import { PAYMENT_METHOD_LABELS } from './payment-method-labels';

interface PaymentMethodPickerProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodPicker({ value, onChange }: PaymentMethodPickerProps) {
  const { t } = useLingui();
  const options = PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(PAYMENT_METHOD_LABELS[method]),
    icon: PAYMENT_METHOD_ICONS[method],
  }));
  return (
    <SegmentedControl
      label={t`Payment method`}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
