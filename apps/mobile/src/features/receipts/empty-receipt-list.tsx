import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isDueFilter } from '@shoe-repair/contract/receipts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../../ui/empty-state';
import { FirstReceiptPrompt } from './first-receipt-prompt';
import type { ReceiptListName } from './receipt-queries';

const EMPTY_TEXTS: Record<
  Exclude<ReceiptListName, 'recent' | 'all'>,
  { title: MessageDescriptor; message: MessageDescriptor }
> = {
  open: {
    title: msg`No open jobs`,
    message: msg`A new receipt stays here until it is marked ready.`,
  },
  ready: {
    title: msg`Nothing is waiting for pickup`,
    message: msg`Mark a job ready and it appears here.`,
  },
  handedOver: {
    title: msg`Nothing handed over yet`,
    message: msg`A job appears here once the customer has picked it up.`,
  },
  cancelled: {
    title: msg`No cancelled receipts`,
    message: msg`A cancelled receipt keeps its number and appears here.`,
  },
  dueToday: {
    title: msg`Nothing is due today`,
    message: msg`A job appears here on its pickup day.`,
  },
  overdueOpen: {
    title: msg`No late repairs`,
    message: msg`A job appears here if it is still open after its pickup day.`,
  },
  overdueReady: {
    title: msg`No late pickups`,
    message: msg`A finished job appears here if it is still in the shop after its pickup day.`,
  },
};

interface EmptyReceiptListProps {
  listName: ReceiptListName;
  searchQuery: string;
}

export function EmptyReceiptList({ listName, searchQuery }: EmptyReceiptListProps) {
  const { t } = useLingui();

  if (searchQuery !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t`No receipts match “${searchQuery}”`}
        message={t`Try the receipt number, part of the name or the last digits of the phone.`}
      />
    );
  }
  if (listName === 'recent' || listName === 'all') {
    return <FirstReceiptPrompt />;
  }
  const { title, message } = EMPTY_TEXTS[listName];
  return (
    <EmptyState
      icon={isDueFilter(listName) ? CalendarCheck : Inbox}
      tone={isDueFilter(listName) ? 'success' : 'neutral'}
      title={t(title)}
      message={t(message)}
    />
  );
}
