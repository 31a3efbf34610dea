import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { canReworkReceipt, isActiveStatus } from '@shoe-repair/domain/receipt-status';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet } from 'react-native';
import { SaveButton } from '../../forms/save-button';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { IconButton } from '../../ui/icon-button';
import { openReadyPreview } from '../receipts/open-ready-preview';
import { useChangeReceiptStatus } from '../receipts/use-change-receipt-status';
import { ReworkButton } from '../rework/rework-button';
import { getSharePreviewHref } from '../sharing/get-share-preview-href';

interface ReceiptDetailFooterProps {
  receipt: ReceiptSummary;
  onHandOver: () => void;
}

export function ReceiptDetailFooter({ receipt, onHandOver }: ReceiptDetailFooterProps) {
  const { t } = useLingui();
  const router = useRouter();
  const changeStatus = useChangeReceiptStatus();
  const shareButtonProps = {
    icon: Share,
    label: t`Share receipt`,
    onPress: () => router.navigate(getSharePreviewHref([receipt.id], 'receipt')),
  };

  return (
    <Footer>
      <ButtonRow>
        {isActiveStatus(receipt.status) ? (
          <IconButton shape="button" {...shareButtonProps} />
        ) : (
          <Button variant="secondary" {...shareButtonProps} />
        )}
        {canReworkReceipt(receipt.status) && !receipt.customer.isErased && (
          <ReworkButton receipt={receipt} />
        )}
        {receipt.status === 'open' && (
          <>
            <Button variant="secondary" label={t`Hand over`} onPress={onHandOver} />
            <SaveButton
              icon={Check}
              label={t`Mark ready`}
              pending={changeStatus.isPending}
              onPress={() => changeStatus.mutate({ receipt, status: 'ready' })}
              style={styles.primaryButton}
            />
          </>
        )}
        {receipt.status === 'ready' && (
          <>
            <Button
              variant="secondary"
              label={t({ message: 'Notify', comment: 'Tell the customer that the job is ready' })}
              onPress={() => openReadyPreview(receipt.id)}
            />
            <Button
              icon={ShoppingBag}
              label={t`Hand over`}
              onPress={onHandOver}
              style={styles.primaryButton}
            />
          </>
        )}
      </ButtonRow>
    </Footer>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 4 },
});
