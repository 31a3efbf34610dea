import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Field } from './field';
import { Icon } from './icon';
import { InputFrame } from './input-frame';
import { Pressable } from './pressable';
import { Text } from './text';
import { SPACING } from './tokens';

export interface PickerFieldProps {
  label: string;
  valueText?: string;
  placeholder?: string;
  onPress: () => void;
  icon?: LucideIcon;
  error?: string | null;
  hint?: string;
  disabled?: boolean;
}

/** Looks like a `TextField`, but opens a picker instead of the keyboard. */
export function PickerField({
  label,
  valueText,
  placeholder,
  onPress,
  icon,
  error,
  hint,
  disabled = false,
}: PickerFieldProps) {
  const displayedText = valueText ?? placeholder;
  const isMuted = disabled || valueText === undefined;
  return (
    <Field label={label} error={error} hint={hint}>
      <Pressable
        aria-label={displayedText === undefined ? label : `${label}, ${displayedText}`}
        disabled={disabled}
        onPress={onPress}
      >
        <InputFrame icon={icon} invalid={Boolean(error)}>
          <Text color={isMuted ? 'textMuted' : 'text'} style={styles.value}>
            {displayedText}
          </Text>
          {!disabled && <Icon icon={ChevronDown} size={18} color="textMuted" />}
        </InputFrame>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
});
