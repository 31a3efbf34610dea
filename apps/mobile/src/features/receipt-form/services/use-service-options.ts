import { plural } from '@lingui/core/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import { MAX_SERVICES_PER_ITEM } from '@shoe-repair/domain/limits';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useFormat } from '../../../i18n/use-format';
import { showErrorToast } from '../../../ui/toast';
import { useReceiptFormContext } from '../use-receipt-form';

export interface ServiceOption {
  service: Service;
  isSelected: boolean;
  /** Whether the user has just selected the service and it has no list price. */
  isPriceRequested: boolean;
  priceText: string;
  priceError: string | undefined;
  toggleSelection: () => void;
  changePrice: (priceText: string) => void;
}

/** Returns one option per active service of `catalog`, and per archived service on the item. */
export function useServiceOptions(itemIndex: number, catalog: Service[]) {
  const format = useFormat();
  const { control } = useReceiptFormContext();
  const {
    field: { value: selections, onChange },
    formState,
  } = useController({ control, name: `items.${itemIndex}.services` });
  const errors = formState.errors.items?.[itemIndex]?.services;
  const [initialIds] = useState(() => selections.map(({ serviceId }) => serviceId));
  const [unpricedServiceId, setUnpricedServiceId] = useState<string | null>(null);

  function selectService({ id, name, listPrice }: Service) {
    if (selections.length >= MAX_SERVICES_PER_ITEM) {
      showErrorToast(getServiceLimitMessage(MAX_SERVICES_PER_ITEM));
      return;
    }
    const price = listPrice === 0 ? '' : format.formatAmountInput(listPrice);
    onChange([...selections, { serviceId: id, name, price }]);
    setUnpricedServiceId(listPrice === 0 ? id : null);
  }

  function createOption(service: Service): ServiceOption {
    const selection = selections.find(({ serviceId }) => serviceId === service.id);
    return {
      service,
      isSelected: selection !== undefined,
      isPriceRequested: service.id === unpricedServiceId,
      priceText: selection?.price ?? '',
      priceError: selection && errors?.[selections.indexOf(selection)]?.price?.message,
      toggleSelection: () =>
        selection
          ? onChange(selections.filter((other) => other !== selection))
          : selectService(service),
      changePrice: (price) =>
        onChange(selections.map((other) => (other === selection ? { ...other, price } : other))),
    };
  }

  const options = catalog.map(createOption).filter(({ service, isSelected }) => {
    return !service.archived || isSelected || initialIds.includes(service.id);
  });
  return { options, selectionError: errors?.message };
}

function getServiceLimitMessage(serviceCount: number): string {
  return plural(serviceCount, {
    one: 'An item can have up to # service.',
    other: 'An item can have up to # services.',
  });
}
