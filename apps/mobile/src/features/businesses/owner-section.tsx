import { RowGroup } from '../../ui/row-group';
import { SubscriptionRow } from '../billing/subscription-row';
import { TeamRow } from '../team/team-row';
import { ReceiptFooterRow } from './receipt-footer-row';

export function OwnerSection() {
  return (
    <RowGroup>
      <SubscriptionRow />
      <TeamRow />
      <ReceiptFooterRow />
    </RowGroup>
  );
}
