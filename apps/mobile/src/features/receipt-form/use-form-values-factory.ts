import type { Item, ReceiptSummary } from '@shoe-repair/contract/receipt';
import { addDays } from '@shoe-repair/domain/calendar-date';
import { useDependencies } from '../../app-dependencies';
import { useFormat, type Format } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import type { CustomerValues, ItemValues, ReceiptFormValues } from './receipt-form-values';

/** A receipt or a draft. A draft's customer has no `id` until the draft is finished. */
interface SavedContent extends Pick<
  ReceiptSummary,
  'id' | 'orderDate' | 'pickupDate' | 'notes' | 'items'
> {
  customer: { id?: string; name: string; phone: string | null } | null;
}

export const EMPTY_CUSTOMER: CustomerValues = { mode: 'search', query: '' };

export function useFormValuesFactory() {
  const { generateId } = useDependencies();
  const { turnaroundDays } = useMembership().business;
  const format = useFormat();
  const today = useToday();

  function createEmptyItem(): ItemValues {
    return {
      id: generateId(),
      services: [],
      description: '',
      price: null,
      photoIds: [],
      photoAnnotations: {},
    };
  }

  function createEmptyValues(): ReceiptFormValues {
    return {
      id: generateId(),
      customer: EMPTY_CUSTOMER,
      orderDate: today,
      pickupDate: addDays(today, turnaroundDays),
      notes: '',
      items: [createEmptyItem()],
      payment: { id: generateId(), amount: '', isInFull: false, method: 'cash' },
    };
  }

  function convertToValues(content: SavedContent): ReceiptFormValues {
    return {
      ...createEmptyValues(),
      id: content.id,
      customer: convertCustomer(content.customer, format),
      orderDate: content.orderDate,
      pickupDate: content.pickupDate,
      notes: content.notes ?? '',
      items: content.items.map((item) => convertItem(item, format)),
    };
  }

  return { createEmptyItem, createEmptyValues, convertToValues };
}

function convertCustomer(customer: SavedContent['customer'], format: Format): CustomerValues {
  if (!customer) {
    return EMPTY_CUSTOMER;
  }
  const { id, name, phone } = customer;
  return id === undefined
    ? { mode: 'new', name, phone: phone && format.formatPhone(phone) }
    : { mode: 'saved', id, name, phone };
}

function convertItem(item: Item, format: Format): ItemValues {
  return {
    id: item.id,
    services: item.services.map((service) => ({
      ...service,
      price: format.formatAmountInput(service.price),
    })),
    description: item.description ?? '',
    price: item.isPriceOverridden ? format.formatAmountInput(item.price) : null,
    photoIds: item.photos.map((photo) => photo.id),
    photoAnnotations: Object.fromEntries(
      item.photos
        .filter((photo) => photo.annotations.length > 0)
        .map((photo) => [photo.id, photo.annotations]),
    ),
  };
}
