import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';
import { useIsLargeText } from './use-is-large-text';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Rendered beside the pressable area, so it may contain controls. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function CheckRow({
  title,
  subtitle,
  value,
  checked,
  onPress,
  role = 'checkbox',
  trailing,
  disabled,
}: CheckRowProps) {
  const styles = useStyles();
  const canWrap = useIsLargeText() && Boolean(trailing);
  const contentStyle = [rowStyles.content, canWrap && rowStyles.wideContent];
  const valueText = value !== undefined && (
    <Text variant="small" color="textMuted" tabular>
      {value}
    </Text>
  );
  return (
    <View
      style={[
        rowStyles.container,
        canWrap && rowStyles.wrappingContainer,
        disabled && rowStyles.disabled,
      ]}
    >
      <Pressable
        role={role}
        aria-checked={checked}
        disabled={disabled}
        onPress={onPress}
        style={contentStyle}
      >
        <View style={[styles.indicator, checked && styles.checkedIndicator]}>
          {checked && <Icon icon={Check} size={16} color="onPrimary" />}
        </View>
        <RowText
          title={title}
          subtitle={subtitle}
          weight={checked ? 'semibold' : 'regular'}
          value={valueText}
        />
      </Pressable>
      {Boolean(trailing) && <View style={rowStyles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
