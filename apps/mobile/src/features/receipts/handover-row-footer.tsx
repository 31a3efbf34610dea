import { Trans, useLingui } from '@lingui/react/macro';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { RowFooter } from './row-footer';

interface HandoverRowFooterProps {
  receiptNumber: number;
  onHandOver: () => void;
}

/** Offers a handover for an open receipt, whose row action is "Mark ready". */
export function HandoverRowFooter({ receiptNumber, onHandOver }: HandoverRowFooterProps) {
  const { t } = useLingui();
  return (
    <RowFooter
      action={
        <Button
          compact
          variant="secondary"
          icon={ShoppingBag}
          label={t`Hand over`}
          aria-label={t`Hand over: receipt ${receiptNumber}`}
          onPress={onHandOver}
        />
      }
    >
      <Text variant="small" color="textMuted">
        <Trans>Is the customer here?</Trans>
      </Text>
    </RowFooter>
  );
}
