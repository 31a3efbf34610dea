import { useLingui } from '@lingui/react/macro';
import type { ReceiptCounts } from '@shoe-repair/contract/receipts';
import { useRouter } from 'expo-router';
import { useIsPremium } from '../../session/membership-context';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import type { ReceiptListName } from '../receipts/receipt-queries';
import { RECEIPT_STATUS_LABELS } from '../receipts/receipt-status-labels';
import { OverdueTabs } from './overdue-tabs';

interface HomeListChipsProps {
  listName: ReceiptListName;
  counts: ReceiptCounts | undefined;
  onSelect: (listName: ReceiptListName) => void;
}

export function HomeListChips({ listName, counts, onSelect }: HomeListChipsProps) {
  const { t } = useLingui();
  const router = useRouter();
  const isPremium = useIsPremium();
  const dueCounts = counts?.due ?? undefined;
  const isOverdueSelected = listName === 'overdueOpen' || listName === 'overdueReady';
  const hasOnlyLatePickups = dueCounts?.overdueOpen === 0 && dueCounts.overdueReady > 0;
  const selectDueList = isPremium ? onSelect : () => router.push('/paywall');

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
          onPress={() => selectDueList(hasOnlyLatePickups ? 'overdueReady' : 'overdueOpen')}
        />
        <Chip
          label={t(RECEIPT_STATUS_LABELS.ready)}
          detail={counts?.ready}
          selected={listName === 'ready'}
          onPress={() => onSelect('ready')}
        />
        <Chip label={t`All receipts`} onPress={() => router.push('/receipts')} />
      </ChipRow>
      {isOverdueSelected && (
        <OverdueTabs listName={listName} counts={dueCounts} onSelect={onSelect} />
      )}
    </>
  );
}
