import type { CustomerContact } from '@shoe-repair/contract/customers';
import type { ItemService, ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { ReceiptChange } from '@shoe-repair/contract/receipt-event';
import type { CalendarDate } from '@shoe-repair/domain/calendar-date';
import type { DraftPosition } from '@shoe-repair/domain/draft-steps';
import type { ItemStatus } from '@shoe-repair/domain/item-status';
import type { PaymentKind, PaymentMethod } from '@shoe-repair/domain/payment';
import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { BuiltInServiceKey } from '../../features/catalog/built-in-services.ts';
import type { TenantKey, Timestamp } from './column-types.ts';

export interface ReceiptTables {
  services: TenantKey & {
    sequence: GeneratedAlways<number>;
    builtInKey: BuiltInServiceKey | null;
    /** `null` for a built-in service that has not been renamed. */
    name: string | null;
    listPrice: number;
    archived: Generated<boolean>;
  };
  customers: TenantKey & {
    name: string;
    searchName: string;
    phone: string | null;
    reversedPhone: GeneratedAlways<string | null>;
    notes: string | null;
    version: Generated<number>;
    isImported: Generated<boolean>;
    importId: string | null;
    isErased: Generated<boolean>;
    createdAt: Timestamp;
  };
  receipts: TenantKey & {
    /** `number` and `customerId` can be `null` only in a draft. */
    number: number | null;
    customerId: string | null;
    status: ReceiptStatus | 'draft';
    /** The secret in the status link and the QR codes. */
    statusToken: GeneratedAlways<string>;
    version: Generated<number>;
    orderDate: CalendarDate;
    pickupDate: CalendarDate;
    notes: string | null;
    total: number;
    paidAmount: Generated<number>;
    /** 0 for a draft and for a cancelled receipt. */
    balance: GeneratedAlways<number>;
    /** The distinct services of the items, denormalized so that a report does not read `items`. */
    serviceIds: Generated<string[]>;
    /** For grouping in SQL only: its 64 bits exceed the precision of a number. */
    serviceIdsHash: GeneratedAlways<number>;
    createdBy: string;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    readyAt: Timestamp | null;
    handedOverAt: Timestamp | null;
    rackLocation: string | null;
    /** The latest `messageOpened` event, denormalized so that a list reads no events. */
    lastMessage: JSONColumnType<ReceiptSummary['lastMessage'], string | null, string | null>;
    /** The receipt that this one is a rework of. */
    originalReceiptId: string | null;
    draftPosition: JSONColumnType<DraftPosition | null, string | null, string | null>;
    /** A typed customer, who is created only when the draft is finished. */
    draftCustomer: JSONColumnType<Omit<CustomerContact, 'id'> | null, string | null, string | null>;
    /** The hash of the draft's last save, to recognize a repeated request. */
    draftRequestHash: string | null;
  };
  items: TenantKey & {
    receiptId: string;
    position: number;
    status: Generated<ItemStatus>;
    description: string | null;
    services: JSONColumnType<ItemService[]>;
    price: number;
    isPriceOverridden: boolean;
  };
  photos: TenantKey & {
    receiptId: string;
    itemId: string;
    position: number;
    takenAt: Timestamp;
    width: number | null;
    height: number | null;
    isUploaded: GeneratedAlways<boolean>;
    annotations: JSONColumnType<PhotoAnnotation[]>;
  };
  payments: TenantKey & {
    sequence: GeneratedAlways<number>;
    receiptId: string;
    kind: PaymentKind;
    amount: number;
    method: PaymentMethod;
    paidAt: Timestamp;
    memberId: string;
    voidedAt: Timestamp | null;
    voidReason: string | null;
  };
  receiptEvents: TenantKey & {
    sequence: GeneratedAlways<number>;
    receiptId: string;
    memberId: string;
    change: JSONColumnType<ReceiptChange>;
    /** Set on the one event whose id the client chose, to recognize a repeated request. */
    requestHash: string | null;
    createdAt: Timestamp;
  };
}
