import { useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryView } from '../../api/query-view';
import { useRefetchQueries } from '../../api/use-refetch-queries';
import { ACCOUNT_QUERY_KEY } from '../../session/account-cache';
import { useHasPermission } from '../../session/membership-context';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { FloatingActionButton } from '../../ui/floating-action-button';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { SERVICES_QUERY_KEY, useServicesQuery } from './catalog-queries';
import { ServiceRow } from './service-row';
import { ServiceSheet } from './service-sheet';
import { ServicesHeader } from './services-header';
import { useArchiveFilter } from './use-archive-filter';

export function ServicesScreen() {
  const { t } = useLingui();
  const canManageServices = useHasPermission('manageServices');
  const servicesQuery = useServicesQuery();
  const refetchQueries = useRefetchQueries(SERVICES_QUERY_KEY, ACCOUNT_QUERY_KEY);
  const filter = useArchiveFilter(servicesQuery.data ?? []);
  const [sheetProps, setSheetProps] = useState<{ service?: Service } | null>(null);

  return (
    <Screen>
      <CardList
        data={filter.visibleServices}
        keyExtractor={(service) => service.id}
        renderItem={(service) => (
          <ServiceRow service={service} onEdit={() => setSheetProps({ service })} />
        )}
        header={<ServicesHeader filter={filter} />}
        empty={
          <QueryView query={servicesQuery} skeleton={<ListSkeleton rowCount={6} />}>
            {() => (
              <EmptyState
                icon={Hammer}
                title={t`Every service is archived`}
                message={t`Services that are added or restored appear here and on new receipts.`}
              />
            )}
          </QueryView>
        }
        onRefresh={refetchQueries}
        hasFloatingAction={canManageServices}
      />
      {canManageServices && (
        <FloatingActionButton
          label={t`Add service`}
          icon={Plus}
          onPress={() => setSheetProps({})}
        />
      )}
      {sheetProps && <ServiceSheet {...sheetProps} onDismissed={() => setSheetProps(null)} />}
    </Screen>
  );
}
