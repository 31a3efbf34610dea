import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useMembership } from '../../session/membership-context';
import { useSignOut } from '../../session/use-sign-out';
import { Banner } from '../../ui/banner';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { useDeferredConfirmation } from '../../ui/use-deferred-confirmation';
import { usePendingPhotoCount } from '../photos/use-pending-photo-count';
import { useStoredQuickReceiptQuery } from '../quick-receipt/stored-quick-receipt';

export function SignOutRow() {
  const { t } = useLingui();
  const { email } = useMembership().user;
  const signOut = useSignOut();
  const unsavedItems = useStoredQuickReceiptQuery().data?.values.items ?? [];
  const photoCount = usePendingPhotoCount(unsavedItems.flatMap((item) => item.photoIds));
  const hasPendingPhotos = photoCount > 0;
  const { openSheet, sheetProps } = useDeferredConfirmation(() => void signOut());

  return (
    <>
      <ListRow icon={LogOut} title={t`Sign out`} onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title={t`Sign out?`}
        message={t`To sign in again, you will need a code sent to ${email}.`}
        confirmLabel={hasPendingPhotos ? t`Sign out anyway` : t`Sign out of this device`}
        cancelLabel={t`Stay signed in`}
        destructive={hasPendingPhotos}
      >
        {hasPendingPhotos && (
          <Banner
            tone="warning"
            icon={ImageOff}
            message={t({
              message: plural(photoCount, {
                one: '# photo is not uploaded yet. Signing out deletes it for good.',
                other: '# photos are not uploaded yet. Signing out deletes them for good.',
              }),
            })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
