import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { Banner } from '../../ui/banner';
import { useStoredQuickReceiptQuery } from './stored-quick-receipt';

/** Reopens the Quick receipt that was open when the app last ended, if there was one. */
export function UnsavedReceiptBanner() {
  const { t } = useLingui();
  const router = useRouter();
  if (!useStoredQuickReceiptQuery().data) {
    return null;
  }
  return (
    <Banner
      icon={History}
      message={t`You have a receipt that is not saved yet.`}
      action={{ label: t`Continue`, onPress: () => router.navigate('/receipts/new') }}
    />
  );
}
