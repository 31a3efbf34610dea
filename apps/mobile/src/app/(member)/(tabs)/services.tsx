import { Trans } from '@lingui/react/macro';
import { Text } from 'react-native';

export default function ServicesRoute() {
  return (
    <Text>
      <Trans>Services</Trans>
    </Text>
  );
}
