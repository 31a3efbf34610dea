import { Trans } from '@lingui/react/macro';
import { Text } from 'react-native';

export default function BusinessRoute() {
  return (
    <Text>
      <Trans>Business</Trans>
    </Text>
  );
}
