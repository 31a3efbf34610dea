import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReceivableFilter } from '@shoe-repair/contract/reports';

export const RECEIVABLE_LABELS: Record<ReceivableFilter['status'], MessageDescriptor> = {
  all: msg({ message: 'All receivables', comment: 'Everything that customers still owe' }),
  handedOver: msg({
    message: 'On handed-over jobs',
    comment: 'What is still owed on jobs that customers have picked up',
  }),
};
