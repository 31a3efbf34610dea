import { Trans } from '@lingui/react/macro';
import { Text } from 'react-native';

export default function HomeRoute() {
  return (
    <Text>
      <Trans>Home</Trans>
    </Text>
  );
}
