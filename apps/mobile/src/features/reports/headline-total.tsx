import { View } from 'react-native';
import { Text } from '../../ui/text';

interface HeadlineTotalProps {
  /** What `value` totals, from general to specific. Empty entries are skipped. */
  labels: (string | undefined)[];
  value: string;
}

export function HeadlineTotal({ labels, value }: HeadlineTotalProps) {
  return (
    <View>
      <Text variant="small" color="textMuted">
        {labels.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}
