import { useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import { View } from 'react-native';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { CustomerPhone } from '../customer-phone';

/** Shows the stored `customer` that the next save would overwrite. */
export function ConflictBanner({ customer }: { customer: Customer }) {
  const { t } = useLingui();
  return (
    <>
      <Banner
        tone="warning"
        message={t`The details below were saved in the meantime. Save again to replace them with yours.`}
      />
      <Card>
        <View>
          <Text weight="semibold">{customer.name}</Text>
          <CustomerPhone phone={customer.phone} variant="small" />
        </View>
        {customer.notes !== null && (
          <Text variant="small" selectable>
            {customer.notes}
          </Text>
        )}
      </Card>
    </>
  );
}
