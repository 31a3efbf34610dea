import { useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import { Fragment, useState } from 'react';
import { QueryView } from '../../../api/query-view';
import { AmountField } from '../../../forms/amount-field';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { Field } from '../../../ui/field';
import { SectionHeader } from '../../../ui/section-header';
import { Skeleton } from '../../../ui/skeleton';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../ui/tokens';
import { useServicesQuery } from '../../catalog/catalog-queries';
import { EmptyCatalogBanner } from './empty-catalog-banner';
import { KeepListPriceButton } from './keep-list-price-button';
import { useServiceOptions, type ServiceOption } from './use-service-options';

const SKELETON_WIDTHS = [150, 110, 120, 130, 170, 160];

export function ServiceChipsField({ itemIndex }: { itemIndex: number }) {
  const { t } = useLingui();
  const skeleton = (
    <>
      <SectionHeader title={t`Services`} />
      <ChipRow wrap>
        {SKELETON_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={MIN_TOUCH_SIZE} radius={RADIUS.chip} />
        ))}
      </ChipRow>
    </>
  );
  return (
    <QueryView query={useServicesQuery()} sectionTitle={t`Services`} skeleton={skeleton}>
      {(catalog) => <ServiceChips itemIndex={itemIndex} catalog={catalog} />}
    </QueryView>
  );
}

function ServiceChips({ itemIndex, catalog }: { itemIndex: number; catalog: Service[] }) {
  const { t } = useLingui();
  const { options, selectionError } = useServiceOptions(itemIndex, catalog);
  const [isEditingPrices, setIsEditingPrices] = useState(false);
  const selectedOptions = options.filter((option) => option.isSelected);
  const hasSelection = selectedOptions.length > 0;
  const arePricesVisible = isEditingPrices || selectedOptions.some((option) => option.priceError);
  const priceAction = {
    label: arePricesVisible ? t`Hide prices` : t`Edit prices`,
    onPress: () => setIsEditingPrices(!arePricesVisible),
  };

  function toggleOption({ service, isSelected, toggleSelection }: ServiceOption) {
    toggleSelection();
    if (!isSelected && service.listPrice === 0) {
      setIsEditingPrices(true);
    }
  }

  return (
    <>
      <SectionHeader title={t`Services`} action={hasSelection ? priceAction : undefined} />
      {options.length === 0 && <EmptyCatalogBanner />}
      <Field error={selectionError}>
        <ChipRow wrap>
          {options.map((option) => (
            <ServiceChip
              key={option.service.id}
              option={option}
              onPress={() => toggleOption(option)}
            />
          ))}
        </ChipRow>
      </Field>
      {hasSelection && arePricesVisible && (
        <Card>
          {selectedOptions.map((option) => (
            <Fragment key={option.service.id}>
              <AmountField
                label={option.service.name}
                placeholder="0"
                value={option.priceText}
                error={option.priceError}
                autoFocus={option.isPriceRequested}
                onFocus={() => setIsEditingPrices(true)}
                onChangeText={option.changePrice}
              />
              <KeepListPriceButton option={option} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

function ServiceChip({ option, onPress }: { option: ServiceOption; onPress: () => void }) {
  const format = useFormat();
  const { service, isSelected, priceText } = option;
  const price = isSelected ? format.parseAmount(priceText) : service.listPrice;
  return (
    <Chip
      role="checkbox"
      label={service.name}
      detail={price ? format.formatShortAmount(price) : undefined}
      selected={isSelected}
      onPress={onPress}
    />
  );
}
