import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { useHasPermission } from '../../session/membership-context';
import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { LargeTitleHeader } from '../../ui/large-title-header';
import type { ArchiveFilter } from './use-archive-filter';

export function ServicesHeader({ filter }: { filter: ArchiveFilter }) {
  const { t } = useLingui();
  const canManageServices = useHasPermission('manageServices');
  return (
    <>
      <LargeTitleHeader overline={t`Your price list`} title={t`Services`} />
      {!canManageServices && (
        <Banner
          tone="accent"
          icon={Lock}
          title={t`View only.`}
          message={t`To change services or prices, ask the owner for permission.`}
        />
      )}
      {filter.archivedCount > 0 && (
        <ChipRow wrap>
          <Chip
            label={t({ message: 'Offered', comment: 'Filter: services that are not archived' })}
            detail={filter.activeCount}
            selected={!filter.isArchiveSelected}
            onPress={() => filter.setIsArchiveSelected(false)}
          />
          <Chip
            label={t({ message: 'Archived', comment: 'Filter: archived services' })}
            detail={filter.archivedCount}
            selected={filter.isArchiveSelected}
            onPress={() => filter.setIsArchiveSelected(true)}
          />
        </ChipRow>
      )}
    </>
  );
}
