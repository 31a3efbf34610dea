import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { IconCircle } from './icon-circle';
import { Text } from './text';
import { SPACING } from './tokens';
import type { Tone } from './tones';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ title, message, icon, tone, illustration, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <IconCircle icon={icon} tone={tone} size="large" /> : illustration}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 360 },
  message: { paddingHorizontal: SPACING.lg },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
