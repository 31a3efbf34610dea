import { useLingui } from '@lingui/react/macro';
import type { ColumnMapping, CustomerImport } from '@shoe-repair/contract/customer-import';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/row-group';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';
import { ColumnMappingRow } from './column-mapping-row';
import type { ImportOptions } from './import-queries';

interface ImportSettingsProps {
  preview: CustomerImport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportSettings({ preview, options, onChange }: ImportSettingsProps) {
  const { t } = useLingui();
  const { layout, rejectedRows } = preview;
  const { sheetName, columns } = layout;
  const mapping = options.mapping ?? layout.mapping;
  // Each switch appears where the server could not decide, and stays once the user has set it.
  const showsHeaderSwitch = options.hasHeader !== undefined || !layout.hasHeader;
  const showsPhoneSwitch =
    options.prefersNationalPhones !== undefined ||
    rejectedRows.some((row) => row.code === 'ambiguousPhone');

  function getMappingProps(field: keyof ColumnMapping) {
    return {
      columns,
      value: mapping[field],
      onChange: (indexes: number[]) =>
        onChange({ ...options, mapping: { ...mapping, [field]: indexes } }),
    };
  }

  return (
    <>
      {sheetName !== null && (
        <Banner tone="info" message={t`Only the sheet “${sheetName}” is imported.`} />
      )}
      {mapping.name.length === 0 && (
        <Banner tone="warning" message={t`Choose the column that has the names.`} />
      )}
      <SectionHeader title={t`Columns in your file`} />
      <RowGroup>
        <ColumnMappingRow title={t`Name`} required {...getMappingProps('name')} />
        <ColumnMappingRow title={t`Phone`} {...getMappingProps('phone')} />
        <ColumnMappingRow title={t`Notes`} {...getMappingProps('notes')} />
        {showsHeaderSwitch && (
          <SwitchRow
            title={t`The first row has column titles`}
            value={options.hasHeader ?? false}
            onValueChange={(hasHeader) => onChange({ ...options, hasHeader })}
          />
        )}
        {showsPhoneSwitch && (
          <SwitchRow
            title={t`Treat unclear numbers as local`}
            subtitle={t`Some numbers have lost their leading 0 or +. Turn this on if they are all from your country.`}
            value={options.prefersNationalPhones ?? false}
            onValueChange={(prefersNationalPhones) =>
              onChange({ ...options, prefersNationalPhones })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
