import { Trans } from '@lingui/react/macro';
import { Text } from 'react-native';

export default function CustomersRoute() {
  return (
    <Text>
      <Trans>Customers</Trans>
    </Text>
  );
}
