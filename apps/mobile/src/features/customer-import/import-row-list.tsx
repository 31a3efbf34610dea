import { Trans, useLingui } from '@lingui/react/macro';
import type { ImportRow, RejectedRow } from '@shoe-repair/contract/customer-import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../ui/card-list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { CustomerPhone } from '../customers/customer-phone';
import { ROW_ERROR_MESSAGES } from './row-error-messages';

interface ImportRowListProps {
  rows: (ImportRow | RejectedRow)[];
  header: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

export function ImportRowList({ rows, ...listProps }: ImportRowListProps) {
  return (
    <CardList
      {...listProps}
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={(row) => <FileRow row={row} />}
      estimatedItemSize={66}
    />
  );
}

function FileRow({ row }: { row: ImportRow | RejectedRow }) {
  const { t } = useLingui();
  const { name, rowNumber } = row;
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <Text
          weight="semibold"
          color={name ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.name}
        >
          {name || t`No name`}
        </Text>
        <Text variant="small" color="textMuted" tabular>
          <Trans comment="A row number in a spreadsheet">Row {rowNumber}</Trans>
        </Text>
      </View>
      {'code' in row ? (
        <RejectionDetails row={row} />
      ) : (
        <CustomerPhone phone={row.phone} variant="small" />
      )}
    </View>
  );
}

function RejectionDetails({ row }: { row: RejectedRow }) {
  const { t } = useLingui();
  return (
    <>
      {row.phone !== null && (
        <Text variant="small" color="textMuted" ltr>
          {row.phone}
        </Text>
      )}
      <Text variant="small" color="danger">
        {t(ROW_ERROR_MESSAGES[row.code])}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
