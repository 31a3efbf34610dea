import { randomUUID } from 'node:crypto';
import type { PaymentInput } from '@shoe-repair/contract/payments';
import type { ItemInput } from '@shoe-repair/contract/receipt-content';
import { addDays, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import type { BuiltInServiceKey } from '../../src/features/catalog/built-in-services.ts';
import type { Random } from '../create-random.ts';
import {
  DEMO_ARTICLES,
  DEMO_FIRST_NAMES,
  DEMO_LAST_NAMES,
  type DemoArticle,
} from './demo-content.ts';

const CUSTOMER_COUNT = 90;

export interface DemoService {
  id: string;
  builtInKey: BuiltInServiceKey | null;
  listPrice: number;
}

export type DemoReceipt = ReturnType<typeof buildDemoReceipt>;

export function buildDemoReceipt(
  random: Random,
  services: DemoService[],
  orderDate: CalendarDate,
  itemCount: number,
) {
  const items = Array.from({ length: itemCount }, () => buildItem(random, services, itemCount > 1));
  const total = calculateTotal(items);
  const deposit = random.pickElement([0, 0, Math.min(total, 2_000), Math.min(total, 3_000), total]);
  return {
    id: randomUUID(),
    customer: buildCustomer(random.getInteger(0, CUSTOMER_COUNT - 1)),
    orderDate,
    pickupDate: addDays(orderDate, random.getInteger(2, 4)),
    notes: random.getBoolean(0.4) ? random.pickElement(items).article.notes : null,
    items,
    payment: buildDemoPayment(random, deposit),
  };
}

/** The first item of `original` again, free of charge. */
export function buildDemoRework(original: DemoReceipt, orderDate: CalendarDate) {
  return {
    id: randomUUID(),
    originalReceipt: { id: original.id },
    customer: original.customer,
    orderDate,
    pickupDate: addDays(orderDate, 3),
    notes: 'Redo under guarantee.',
    items: original.items
      .slice(0, 1)
      .map((item) => ({ ...item, id: randomUUID(), price: 0, photoIds: [randomUUID()] })),
    payment: null,
  };
}

export function buildDemoPayment(random: Random, amount: number): PaymentInput | null {
  const method = random.pickElement([
    'cash',
    'cash',
    'cash',
    'card',
    'card',
    'card',
    'transfer',
  ] as const);
  return amount > 0 ? { id: randomUUID(), amount, method } : null;
}

function buildCustomer(customerIndex: number) {
  const firstName = DEMO_FIRST_NAMES[customerIndex % DEMO_FIRST_NAMES.length];
  const lastName = DEMO_LAST_NAMES[customerIndex % DEMO_LAST_NAMES.length];
  return { name: [firstName, lastName].join(' '), phone: `+353855550${100 + customerIndex}` };
}

function buildItem(
  random: Random,
  services: DemoService[],
  hasDescription: boolean,
): ItemInput & { article: DemoArticle } {
  const article = random.pickElement(DEMO_ARTICLES);
  const serviceKeys = [
    random.pickElement(article.serviceKeys),
    random.pickElement(article.serviceKeys),
  ];
  const photoIds = Array.from({ length: random.pickElement([1, 1, 2, 3]) }, () => randomUUID());
  const annotations = (article.annotations ?? []).map((fields) => ({
    id: randomUUID(),
    ...fields,
  }));
  return {
    id: randomUUID(),
    article,
    description: hasDescription ? article.description : null,
    services: services
      .filter((service) => serviceKeys.some((key) => key === service.builtInKey))
      .map((service) => ({ serviceId: service.id, price: service.listPrice })),
    photoIds,
    photoAnnotations: Object.fromEntries(photoIds.slice(0, 1).map((id) => [id, annotations])),
  };
}
