import { Trans, useLingui } from '@lingui/react/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { RowGroup } from '../../ui/row-group';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SpreadsheetHeader } from '../../ui/spreadsheet-header';
import { Text } from '../../ui/text';
import { OwnerScreen } from '../businesses/owner-screen';
import { ExportFileRow } from './export-file-row';

export function ExportScreen() {
  const { t } = useLingui();
  return (
    <OwnerScreen title={t`Export records`}>
      <ScreenScrollView>
        <SpreadsheetHeader
          icon={Download}
          title={t`Your records are yours`}
          message={t`Save them as Excel files, or send them to your accountant.`}
        />
        <RowGroup>
          <ExportFileRow
            kind="customers"
            icon={Users}
            title={t`Customers`}
            subtitle={t`Phones, notes and balances`}
          />
          <ExportFileRow
            kind="receipts"
            icon={ReceiptText}
            title={t`Receipts`}
            subtitle={t`Every receipt with its items`}
          />
          <ExportFileRow
            kind="payments"
            icon={Banknote}
            title={t`Payments`}
            subtitle={t`Including refunds and voids`}
          />
        </RowGroup>
        <Text variant="small" color="textMuted" align="center">
          <Trans>
            These files hold personal details, so share them with care. Photos and drafts are not
            included.
          </Trans>
        </Text>
      </ScreenScrollView>
    </OwnerScreen>
  );
}
