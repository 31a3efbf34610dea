import { useLingui } from '@lingui/react/macro';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SpreadsheetHeader } from '../../ui/spreadsheet-header';

export function ImportIntroduction({ onPickFile }: { onPickFile: () => Promise<void> }) {
  const { t } = useLingui();
  return (
    <>
      <ScreenScrollView>
        <SpreadsheetHeader
          icon={UserPlus}
          title={t`Bring your customer list`}
          message={t`Choose an Excel (.xlsx) or CSV file from a spreadsheet, your contacts or another program.`}
        />
        <RowGroup>
          <ListRow
            icon={Columns3}
            title={t`Names, phones and notes`}
            subtitle={t`The columns can be in any order`}
          />
          <ListRow
            icon={ListChecks}
            title={t`You check it first`}
            subtitle={t`Nothing is saved until you confirm`}
          />
          <ListRow
            icon={UserCheck}
            title={t`Nobody is added twice`}
            subtitle={t`Customers you have stay as they are`}
          />
        </RowGroup>
      </ScreenScrollView>
      <Footer>
        <Button icon={FolderOpen} label={t`Choose a file`} onPress={onPickFile} />
      </Footer>
    </>
  );
}
