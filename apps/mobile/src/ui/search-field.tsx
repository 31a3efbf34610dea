import { useLingui } from '@lingui/react/macro';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Input, type NativeInputProps } from './input';

type SearchFieldProps = NativeInputProps & {
  /** Read by screen readers, and the default `placeholder`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
};

export function SearchField({ trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useLingui();
  return (
    <Input
      role="searchbox"
      placeholder={inputProps.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
      icon={Search}
      frameStyle={styles.frame}
      trailing={
        <View style={styles.actions}>
          {inputProps.value !== '' && (
            <IconButton
              icon={CircleX}
              label={t`Clear search`}
              variant="ghost"
              color="textMuted"
              onPress={() => {
                inputProps.onChangeText('');
              }}
            />
          )}
          {trailing}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingEnd: 0 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
