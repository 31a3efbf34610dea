import { RowGroup } from '../../ui/row-group';
import { SubscriptionRow } from '../billing/subscription-row';
import { ImportCustomersRow } from '../customer-import/import-customers-row';
import { ExportRecordsRow } from '../exports/export-records-row';
import { TeamRow } from '../team/team-row';
import { ReceiptFooterRow } from './receipt-footer-row';

export function OwnerSection() {
  return (
    <RowGroup>
      <SubscriptionRow />
      <TeamRow />
      <ReceiptFooterRow />
      <ImportCustomersRow />
      <ExportRecordsRow />
    </RowGroup>
  );
}
