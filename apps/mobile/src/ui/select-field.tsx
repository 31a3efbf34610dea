import { useState } from 'react';

import type { Option } from './option-list';
import { OptionSheet } from './option-sheet';
import { PickerField, type PickerFieldProps } from './picker-field';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => {
          setIsOpen(false);
        }}
      />
    </>
  );
}
