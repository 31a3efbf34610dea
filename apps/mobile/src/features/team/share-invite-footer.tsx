import { useLingui } from '@lingui/react/macro';
import type { Invite } from '@shoe-repair/contract/team';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useDependencies } from '../../app-dependencies';
import { useFormat } from '../../i18n/use-format';
import { useMembership } from '../../session/membership-context';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { formatInviteCode } from './format-invite-code';

export function ShareInviteFooter({ invite }: { invite: Invite }) {
  const { t } = useLingui();
  const { copyToClipboard, shareSheet } = useDependencies();
  const businessName = useMembership().business.name;
  const expiryTime = useFormat().formatDateTime(invite.expiresAt, 'weekdayDayMonth');
  const inviteCode = formatInviteCode(invite.inviteCode);

  async function copyCode() {
    await copyToClipboard(inviteCode);
    showSuccessToast(t`Code copied.`);
  }

  async function shareInvite() {
    const message = t`Join ${businessName} in the Shoe Repair app. Sign in with your email, choose “Join a business” and enter this code by ${expiryTime}: ${inviteCode}`;
    try {
      await shareSheet.openShareSheet({ message });
    } catch {
      showErrorToast(t`Sharing did not work. Copy the code instead.`);
    }
  }

  return (
    <Footer>
      <ButtonRow>
        <Button variant="secondary" icon={Copy} label={t`Copy code`} onPress={copyCode} />
        <Button icon={Share} label={t`Share invite`} onPress={shareInvite} />
      </ButtonRow>
    </Footer>
  );
}
