import { useLingui } from '@lingui/react/macro';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { ProgressBar } from '../../ui/progress-bar';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SpreadsheetHeader } from '../../ui/spreadsheet-header';
import { SPACING } from '../../ui/tokens';
import { useImportedCount } from './import-queries';

export function ImportProgress({
  importId,
  expectedCount,
}: {
  importId: string;
  expectedCount: number;
}) {
  const { t } = useLingui();
  const { formatCount } = useFormat();
  const importedCount = useImportedCount(importId);
  const addedCount = formatCount(importedCount);
  const totalCount = formatCount(expectedCount);
  const title = t`Adding your customers…`;
  return (
    <ScreenScrollView contentStyle={styles.content}>
      <SpreadsheetHeader
        icon={UserPlus}
        title={title}
        message={t`${addedCount} of ${totalCount} added`}
      />
      <ProgressBar
        label={title}
        progress={importedCount / expectedCount}
        style={styles.progressBar}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 0 },
  progressBar: { marginHorizontal: SPACING.xxl, marginBottom: SPACING.xxl },
});
