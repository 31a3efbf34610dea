import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useIsPremium } from '../../session/membership-context';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { openPaywall } from '../billing/open-paywall';
import { useReceiptCountsQuery, type ReceiptListName } from '../receipts/receipt-queries';
import { RECEIPT_STATUS_LABELS } from '../receipts/receipt-status-labels';
import { OverdueTabs } from './overdue-tabs';

interface HomeListChipsProps {
  listName: ReceiptListName;
  onSelect: (listName: ReceiptListName) => void;
}

export function HomeListChips({ listName, onSelect }: HomeListChipsProps) {
  const { t } = useLingui();
  const router = useRouter();
  const isPremium = useIsPremium();
  const counts = useReceiptCountsQuery().data;
  const dueCounts = counts?.due ?? undefined;
  const isOverdueSelected = listName === 'overdueOpen' || listName === 'overdueReady';
  const hasOnlyOverdueReady = dueCounts?.overdueOpen === 0 && dueCounts.overdueReady > 0;
  const selectDueList = isPremium ? onSelect : openPaywall;

  return (
    <>
      <ChipRow>
        <Chip
          label={t({ message: 'Recent', comment: 'The latest receipts' })}
          selected={listName === 'recent'}
          onPress={() => onSelect('recent')}
        />
        <Chip
          label={t`Due today`}
          aria-label={isPremium ? undefined : t`Due today, needs Premium`}
          detail={dueCounts?.dueToday}
          locked={!isPremium}
          selected={listName === 'dueToday'}
          onPress={() => selectDueList('dueToday')}
        />
        <Chip
          label={t`Overdue`}
          aria-label={isPremium ? undefined : t`Overdue, needs Premium`}
          detail={dueCounts && dueCounts.overdueOpen + dueCounts.overdueReady}
          locked={!isPremium}
          selected={isOverdueSelected}
          onPress={() => selectDueList(hasOnlyOverdueReady ? 'overdueReady' : 'overdueOpen')}
        />
        <Chip
          label={t(RECEIPT_STATUS_LABELS.ready)}
          detail={counts?.ready}
          selected={listName === 'ready'}
          onPress={() => onSelect('ready')}
        />
        <Chip label={t`All receipts`} onPress={() => router.navigate('/receipts')} />
      </ChipRow>
      {isOverdueSelected && (
        <OverdueTabs listName={listName} counts={dueCounts} onSelect={onSelect} />
      )}
    </>
  );
}
