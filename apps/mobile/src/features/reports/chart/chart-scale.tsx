import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Divider } from '../../../ui/divider';
import { Text } from '../../../ui/text';

/** The grid line at the top of the tallest bar, with its amount. */
export function ChartScale({ maxAmount }: { maxAmount: number }) {
  const { formatShortAmount } = useFormat();
  return (
    <View aria-hidden>
      <Text variant="caption" color="textMuted" align="end">
        {formatShortAmount(maxAmount)}
      </Text>
      <Divider />
    </View>
  );
}
