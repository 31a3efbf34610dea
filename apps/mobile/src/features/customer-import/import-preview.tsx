import { plural } from '@lingui/core/macro';
import { Plural, useLingui } from '@lingui/react/macro';
import type { CustomerImport } from '@shoe-repair/contract/customer-import';
import { useState, type ReactNode } from 'react';
import { SaveButton } from '../../forms/save-button';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Text } from '../../ui/text';
import { ImportRowList } from './import-row-list';
import { useRowCategories } from './use-row-categories';

interface ImportPreviewProps {
  preview: CustomerImport;
  isUpdating: boolean;
  onImport: () => void;
  /** Rendered above the rows. */
  children: ReactNode;
}

export function ImportPreview({ preview, isUpdating, onImport, children }: ImportPreviewProps) {
  const { t } = useLingui();
  const { formatCount } = useFormat();
  const categories = useRowCategories(preview);
  const [selectedKey, setSelectedKey] = useState<string>();
  const category =
    categories.find(({ key, rowCount }) => (selectedKey ? key === selectedKey : rowCount > 0)) ??
    categories[0];
  const unlistedCount = category.rowCount - category.rows.length;
  const { createdCount: customerCount } = preview;

  const header = (
    <>
      {children}
      <ChipRow wrap>
        {categories.map(({ key, label, rowCount }) => (
          <Chip
            key={key}
            label={label}
            detail={formatCount(rowCount)}
            selected={key === category.key}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ChipRow>
    </>
  );
  const footer = unlistedCount > 0 && (
    <Text variant="small" color="textMuted" align="center">
      <Plural
        value={unlistedCount}
        one="# more row is not shown."
        other="# more rows are not shown."
      />
    </Text>
  );

  return (
    <>
      <ImportRowList
        rows={category.rows}
        header={header}
        footer={footer}
        empty={<EmptyState title={category.emptyTitle} />}
      />
      <Footer>
        <SaveButton
          label={
            customerCount === 0
              ? t`Nothing to import`
              : plural(customerCount, { one: 'Import # customer', other: 'Import # customers' })
          }
          disabled={customerCount === 0}
          pending={isUpdating}
          onPress={onImport}
        />
      </Footer>
    </>
  );
}
