import type { ColorName } from '@shoe-repair/domain/color-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { SPACING } from './tokens';

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
  chevron?: boolean;
}

/** A labeled figure that shares the width of a row with its siblings. */
export function StatCard({ label, value, valueColor, onPress, chevron = false }: StatCardProps) {
  const card = (
    <Card style={styles.card}>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="heading" color={valueColor} style={styles.value}>
          {value}
        </Text>
        {chevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
      </View>
    </Card>
  );
  if (onPress) {
    return (
      <Pressable onPress={onPress} style={styles.container}>
        {card}
      </Pressable>
    );
  }
  return (
    <View accessible style={styles.container}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 0, paddingVertical: SPACING.md },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexShrink: 1 },
});
