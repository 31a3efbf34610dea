import { Trans } from '@lingui/react/macro';
import { Text } from 'react-native';

export default function ReportsRoute() {
  return (
    <Text>
      <Trans>Reports</Trans>
    </Text>
  );
}
