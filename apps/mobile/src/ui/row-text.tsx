import type { ColorName } from '@shoe-repair/domain/color-tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { FontWeight } from './typography';

interface RowTextProps {
  title: string;
  subtitle?: string;
  weight?: FontWeight;
  color?: ColorName;
}

export function RowText({ title, subtitle, weight = 'semibold', color }: RowTextProps) {
  return (
    <View style={styles.container}>
      <Text weight={weight} color={color}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
