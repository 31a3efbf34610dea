import { useLingui } from '@lingui/react/macro';
import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tones';
import { appendRackLocation } from './append-rack-location';
import { RECEIPT_STATUS_LABELS } from './receipt-status-labels';

const TONE_BY_STATUS: Record<ReceiptStatus, Tone> = {
  open: 'info',
  ready: 'success',
  handedOver: 'neutral',
  cancelled: 'neutral',
};

interface ReceiptStatusBadgeProps {
  status: ReceiptStatus;
  rackLocation?: string | null;
}

export function ReceiptStatusBadge({ status, rackLocation = null }: ReceiptStatusBadgeProps) {
  const { t } = useLingui();
  const label = appendRackLocation(t(RECEIPT_STATUS_LABELS[status]), rackLocation);
  return <Badge label={label} tone={TONE_BY_STATUS[status]} />;
}
