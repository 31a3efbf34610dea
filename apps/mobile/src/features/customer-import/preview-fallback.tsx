import { useLingui } from '@lingui/react/macro';
import { ApiError } from '@shoe-repair/contract/api-error';
import { fileErrorDetailsSchema, type CustomerImport } from '@shoe-repair/contract/customer-import';
import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../api/query-fallback';
import { EmptyState } from '../../ui/empty-state';
import { ListSkeleton } from '../../ui/list-skeleton';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SectionHeader } from '../../ui/section-header';
import { useDescribeFileError } from './use-describe-file-error';

interface PreviewFallbackProps {
  query: UseQueryResult<CustomerImport>;
  header: ReactNode;
  onPickFile: () => Promise<void>;
}

/** The states without a preview: loading, offline, a failed request and a rejected file. */
export function PreviewFallback({ query, header, onPickFile }: PreviewFallbackProps) {
  const { t } = useLingui();
  const describeFileError = useDescribeFileError();
  const fileError =
    query.error instanceof ApiError && fileErrorDetailsSchema.safeParse(query.error.details).data;
  const skeleton = (
    <>
      <SectionHeader title={t`Reading your file…`} />
      <ListSkeleton rowCount={6} leading="none" />
    </>
  );
  return (
    <ScreenScrollView>
      {header}
      {fileError ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t`This file cannot be imported`}
          message={describeFileError(fileError)}
          action={{ label: t`Choose another file`, onPress: onPickFile }}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScreenScrollView>
  );
}
