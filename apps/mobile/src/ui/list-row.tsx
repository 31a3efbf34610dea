import type { ColorName } from '@shoe-repair/domain/color-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { Pressable } from './pressable';
import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar or thumbnail in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** `textMuted` also selects the regular weight, for a setting's value. */
  valueColor?: ColorName;
  /** Rendered beside the pressable area, so it may contain controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueColor = 'text',
  trailing,
  onPress,
  chevron = onPress !== undefined && !trailing,
  destructive = false,
  disabled = false,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const canWrap = isLargeText && Boolean(trailing);
  const contentStyle = [rowStyles.content, canWrap && rowStyles.wideContent];
  const valueText = value !== undefined && (
    <Text
      weight={valueColor === 'textMuted' ? 'regular' : 'semibold'}
      color={valueColor}
      align={isLargeText ? 'start' : 'end'}
      tabular
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={destructive ? 'danger' : 'neutral'} /> : leading}
      <RowText
        title={title}
        subtitle={subtitle}
        color={destructive ? 'danger' : 'text'}
        value={valueText}
      />
      {chevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  return (
    <View
      style={[
        rowStyles.container,
        canWrap && rowStyles.wrappingContainer,
        disabled && rowStyles.disabled,
      ]}
    >
      {onPress ? (
        <Pressable disabled={disabled} onPress={onPress} style={contentStyle}>
          {content}
        </Pressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {Boolean(trailing) && <View style={rowStyles.trailing}>{trailing}</View>}
    </View>
  );
}
