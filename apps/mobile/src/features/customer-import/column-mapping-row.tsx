import { Trans, useLingui } from '@lingui/react/macro';
import type { ImportColumn } from '@shoe-repair/contract/customer-import';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { CheckRow } from '../../ui/check-row';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface ColumnMappingRowProps {
  title: string;
  columns: ImportColumn[];
  /** Column indexes, in the order of selection. */
  value: number[];
  onChange: (value: number[]) => void;
  required?: boolean;
}

export function ColumnMappingRow({
  title,
  columns,
  value,
  onChange,
  required = false,
}: ColumnMappingRowProps) {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(false);
  const [selection, setSelection] = useState(value);

  function getColumnTitle(columnIndex: number): string {
    const columnNumber = columnIndex + 1;
    const header = columns.find((column) => column.index === columnIndex)?.header ?? '';
    return header || t`Column ${columnNumber}`;
  }

  function openSheet() {
    setSelection(value);
    setIsVisible(true);
  }

  function toggleColumn(columnIndex: number) {
    const otherIndexes = selection.filter((index) => index !== columnIndex);
    setSelection(selection.includes(columnIndex) ? otherIndexes : [...selection, columnIndex]);
  }

  function applySelection() {
    setIsVisible(false);
    onChange(selection);
  }

  return (
    <>
      <ListRow
        title={title}
        value={value.map(getColumnTitle).join(' + ') || t`No column`}
        valueColor="textMuted"
        onPress={openSheet}
      />
      <Sheet
        visible={isVisible}
        title={title}
        onClose={() => setIsVisible(false)}
        footer={
          <Button
            label={t`Done`}
            disabled={required && selection.length === 0}
            onPress={applySelection}
          />
        }
      >
        <Text color="textMuted">
          <Trans>Choose one or more columns. They are used in the order you tap them.</Trans>
        </Text>
        <RowGroup inset>
          {columns.map(({ index, example }) => (
            <CheckRow
              key={index}
              title={getColumnTitle(index)}
              subtitle={example}
              checked={selection.includes(index)}
              onPress={() => toggleColumn(index)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
