import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { InputFrame } from './input-frame';
import { useTheme } from './theme';
import { MAX_FONT_SCALE, SPACING } from './tokens';
import { useFontStyle, type FontWeight } from './typography';
import { useIsRtl } from './use-interface-language';

// Unlike `Text`, `TextInput` does not resolve its alignment from the layout direction.
const LTR_ALIGNMENTS = { start: 'left', end: 'right' } as const;
const RTL_ALIGNMENTS = { start: 'right', end: 'left' } as const;

export type NativeInputProps = Omit<TextInputProps, 'style' | 'children'> & {
  ref?: Ref<TextInputInstance>;
};

type InputProps = NativeInputProps & {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  ltr?: boolean;
  align?: 'start' | 'end';
  weight?: FontWeight;
  frameStyle?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
};

/** The framed text input that `TextField`, `SearchField` and `AmountInput` are built on. */
export function Input({
  label,
  icon,
  leading,
  trailing,
  invalid,
  ltr,
  align = 'start',
  weight,
  frameStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const isRtl = useIsRtl();
  // On iOS, `lineHeight` moves the text of a single-line input off center.
  const { lineHeight, ...fontStyle } = useFontStyle('body', weight);
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.readOnly === true || inputProps.editable === false;
  return (
    <InputFrame icon={icon} focused={isFocused && !isReadOnly} invalid={invalid} style={frameStyle}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // An iOS number pad has no return key, so this label adds one above it.
        inputAccessoryViewButtonLabel={t`Done`}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle,
          {
            color: isReadOnly ? colors.textMuted : colors.text,
            textAlign: (isRtl ? RTL_ALIGNMENTS : LTR_ALIGNMENTS)[align],
          },
          inputProps.multiline && [styles.multiline, { lineHeight }],
          ltr && styles.ltr,
          inputStyle,
        ]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    width: 0,
    minWidth: 0,
    padding: 0,
  },
  multiline: { minHeight: 92, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  ltr: { writingDirection: 'ltr' },
});
