import { RowGroup } from '../../ui/row-group';
import { TeamRow } from '../team/team-row';
import { ReceiptFooterRow } from './receipt-footer-row';

export function OwnerSection() {
  return (
    <RowGroup>
      <TeamRow />
      <ReceiptFooterRow />
    </RowGroup>
  );
}
