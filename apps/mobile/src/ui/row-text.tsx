import type { ColorName } from '@shoe-repair/domain/color-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { FontWeight } from './typography';
import { useIsLargeText } from './use-is-large-text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  weight?: FontWeight;
  color?: ColorName;
  /** Shown at the end of the row, or below `subtitle` with large text. */
  value?: ReactNode;
}

export function RowText({ title, subtitle, weight = 'semibold', color, value }: RowTextProps) {
  const isStacked = useIsLargeText();
  return (
    <>
      <View style={styles.container}>
        <Text weight={weight} color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isStacked && value}
      </View>
      {!isStacked && Boolean(value) && <View style={styles.value}>{value}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  value: { maxWidth: '55%' },
});
