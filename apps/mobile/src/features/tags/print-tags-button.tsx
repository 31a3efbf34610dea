import { useLingui } from '@lingui/react/macro';
import Printer from 'lucide-react-native/icons/printer';
import { useIsOffline } from '../../api/use-is-offline';
import { IconButton } from '../../ui/icon-button';
import { usePrintTags } from './tag-queries';

export function PrintTagsButton({ receipts }: { receipts: { id: string }[] }) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const printTags = usePrintTags();
  return (
    <IconButton
      icon={Printer}
      label={t`Print tags`}
      pending={printTags.isPending}
      disabled={isOffline}
      onPress={() => printTags.mutate(receipts.map((receipt) => receipt.id))}
    />
  );
}
