import { useLingui } from '@lingui/react/macro';
import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tones';
import { RECEIPT_STATUS_LABELS } from './receipt-status-labels';

const TONE_BY_STATUS: Record<ReceiptStatus, Tone> = {
  open: 'info',
  ready: 'success',
  handedOver: 'neutral',
  cancelled: 'neutral',
};

export function ReceiptStatusBadge({ status }: { status: ReceiptStatus }) {
  const { t } = useLingui();
  return <Badge label={t(RECEIPT_STATUS_LABELS[status])} tone={TONE_BY_STATUS[status]} />;
}
