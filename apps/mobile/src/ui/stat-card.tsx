import type { ColorName } from '@shoe-repair/domain/color-tokens';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Pressable } from './pressable';
import { Text } from './text';
import { SPACING } from './tokens';

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
}

/** A labeled figure that shares the width of a row with its siblings. */
export function StatCard({ label, value, valueColor, onPress }: StatCardProps) {
  const card = (
    <Card style={styles.card}>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" color={valueColor}>
        {value}
      </Text>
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
});
