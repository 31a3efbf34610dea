import { CheckRow } from './check-row';
import { OptionList, type Option } from './option-list';
import { Sheet, type SheetVisibilityProps } from './sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

interface OptionSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing calls `onChange` and then `onClose`. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function renderOption(option: Option<Value>) {
    return (
      <CheckRow
        key={option.value}
        role="radio"
        title={option.label}
        subtitle={option.description}
        checked={option.value === value}
        onPress={() => {
          onChange(option.value);
          sheetProps.onClose();
        }}
      />
    );
  }

  if (options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps} layout="fill">
        <OptionList options={options} renderOption={renderOption} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} layout="rows">
      {options.map(renderOption)}
    </Sheet>
  );
}
