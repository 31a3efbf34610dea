import { useLingui } from '@lingui/react/macro';
import { RowGroup } from '../../ui/row-group';
import { SectionHeader } from '../../ui/section-header';
import { AccountDeletionRow } from '../account-deletion/account-deletion-row';
import { InterfaceLanguageRow } from './interface-language-row';
import { ProfileRow } from './profile-row';
import { SignOutOtherDevicesRow } from './sign-out-other-devices-row';
import { SignOutRow } from './sign-out-row';

export function AccountSection() {
  const { t } = useLingui();
  return (
    <>
      <SectionHeader title={t`Your account`} />
      <RowGroup>
        <ProfileRow />
        <InterfaceLanguageRow />
      </RowGroup>
      <RowGroup>
        <SignOutOtherDevicesRow />
        <SignOutRow />
        <AccountDeletionRow />
      </RowGroup>
    </>
  );
}
