import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';

type CustomerPhoneProps = Pick<ComponentProps<typeof Text>, 'variant' | 'align' | 'selectable'> & {
  phone: string | null;
};

export function CustomerPhone({ phone, ...textProps }: CustomerPhoneProps) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Text {...textProps} color="textMuted" ltr={phone !== null}>
      {phone === null ? t`No phone` : format.formatPhone(phone)}
    </Text>
  );
}
