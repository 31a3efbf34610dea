import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import QrCode from 'lucide-react-native/icons/qr-code';
import { getErrorMessage } from '../../api/error-messages';
import { Banner } from '../../ui/banner';

interface ScanStatusProps {
  /** The last scanned code is not a status link. */
  isForeignCode: boolean;
  query: UseQueryResult;
}

export function ScanStatus({ isForeignCode, query }: ScanStatusProps) {
  const { t } = useLingui();
  const warningProps = { tone: 'warning', icon: CircleAlert } as const;

  if (isForeignCode) {
    return <Banner {...warningProps} message={t`This code is not from a tag or a receipt.`} />;
  }
  if (hasErrorCode(query.error, 'notFound')) {
    return <Banner {...warningProps} message={t`This code belongs to another shop's receipt.`} />;
  }
  if (query.error) {
    const retryAction = { label: t`Retry`, onPress: () => void query.refetch() };
    return <Banner {...warningProps} message={getErrorMessage(query.error)} action={retryAction} />;
  }
  const messages = {
    idle: t`Point the camera at the QR code on a tag or on the customer's receipt.`,
    fetching: t`Opening the receipt…`,
    paused: t`The receipt will open as soon as the connection is back.`,
  };
  return <Banner tone="neutral" icon={QrCode} message={messages[query.fetchStatus]} />;
}
