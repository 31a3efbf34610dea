import { Trans, useLingui } from '@lingui/react/macro';
import { formatAmount } from '@shoe-repair/domain/money';
import { SaveButton } from '../../forms/save-button';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { usePremiumPriceQuery, useStartPurchase } from './billing-queries';
import { FooterQueryState } from './footer-query-state';
import { PurchasePendingBanner } from './purchase-pending-banner';

export function PurchaseOffer() {
  const { t } = useLingui();
  const { locale } = useFormat();
  const query = usePremiumPriceQuery();
  const purchase = useStartPurchase();

  if (!query.data) {
    return <FooterQueryState query={query} />;
  }
  const { monthlyPrice } = query.data;
  if (!monthlyPrice) {
    return (
      <Banner
        title={t`Purchases are unavailable.`}
        message={t`Premium cannot be bought in the app right now.`}
      />
    );
  }
  const price = formatAmount(monthlyPrice.amount, monthlyPrice.currency, locale);
  return (
    <>
      {purchase.isSuccess && <PurchasePendingBanner />}
      <SaveButton
        variant="accent"
        label={t`Subscribe · ${price} a month`}
        pending={purchase.isPending}
        onPress={() => purchase.mutate()}
      />
      <Text variant="caption" color="textMuted" align="center">
        <Trans>Cancel any time. Your records always stay.</Trans>
      </Text>
    </>
  );
}
