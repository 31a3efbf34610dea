import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { CustomerImport } from '@shoe-repair/contract/customer-import';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Button } from '../../ui/button';
import { CenteredEmptyState } from '../../ui/centered-empty-state';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { SectionHeader } from '../../ui/section-header';
import { ImportRowList } from './import-row-list';

export function ImportResult({ result }: { result: CustomerImport }) {
  const { t } = useLingui();
  const router = useRouter();
  const { createdCount, existingCount, rejectedRows } = result;
  const summaryProps = {
    icon: Check,
    tone: 'success',
    title: plural(createdCount, { one: '# customer added', other: '# customers added' }),
    message:
      existingCount > 0
        ? plural(existingCount, {
            one: '# customer was already in your list.',
            other: '# customers were already in your list.',
          })
        : undefined,
  } as const;

  const header =
    rejectedRows.length === 0 ? (
      <CenteredEmptyState {...summaryProps} />
    ) : (
      <>
        <EmptyState {...summaryProps} />
        <SectionHeader title={t`Fix these rows and import the file again`} />
      </>
    );
  return (
    <>
      <ImportRowList rows={rejectedRows} header={header} />
      <Footer>
        <Button label={t`Done`} onPress={() => router.back()} />
      </Footer>
    </>
  );
}
