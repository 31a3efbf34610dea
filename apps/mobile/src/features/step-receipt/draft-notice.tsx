import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { Banner } from '../../ui/banner';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';
import type { RemoteChange } from './use-draft-sync';

interface DraftNoticeProps {
  remoteChange: RemoteChange | null;
  allowRemoval: () => void;
}

export function DraftNotice({ remoteChange, allowRemoval }: DraftNoticeProps) {
  const { t } = useLingui();
  const router = useRouter();
  const { getValues } = useReceiptFormContext();

  function openReceipt() {
    allowRemoval();
    router.replace(`/receipts/${getValues('id')}`);
  }

  switch (remoteChange) {
    case null:
      return null;
    case 'edited':
      return (
        <Banner
          tone="warning"
          title={t`This draft was changed on another device.`}
          message={t`It now has those changes together with yours.`}
        />
      );
    case 'discarded':
      return (
        <Banner
          tone="warning"
          title={t`This draft was discarded on another device.`}
          message={t`If you continue, it is saved again, but its photos have to be taken again.`}
        />
      );
    case 'finished':
      return (
        <Banner
          tone="warning"
          message={t`This draft has already been saved as a receipt.`}
          action={{ label: t`Open receipt`, onPress: openReceipt }}
        />
      );
  }
}
