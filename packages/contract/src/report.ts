import { CHART_INTERVALS } from '@shoe-repair/domain/chart-periods';
import { PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { z } from 'zod';
import { calendarDateSchema, idSchema } from './field-schemas.ts';

const methodAmountsSchema = z.record(z.enum(['total', ...PAYMENT_METHODS]), z.int());
export type MethodAmounts = z.output<typeof methodAmountsSchema>;

/** By payment time, without voided rows. `net` is `collected` minus `refunded`. */
const paymentTotalsSchema = z.object({
  collected: methodAmountsSchema,
  refunded: methodAmountsSchema,
  net: methodAmountsSchema,
});
export type PaymentTotals = z.output<typeof paymentTotalsSchema>;

const receiptTotalSchema = z.object({ amount: z.int(), receiptCount: z.int() });

const chartPeriodSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  collected: z.int(),
});

export const reportSchema = z.object({
  payments: paymentTotalsSchema,
  /** The members who recorded a payment or refund in the range, by name. */
  members: z.array(paymentTotalsSchema.extend({ id: idSchema, name: z.string().nullable() })),
  chart: z.object({ interval: z.enum(CHART_INTERVALS), periods: z.array(chartPeriodSchema) }),
  /** By order date, without drafts and cancelled receipts. */
  jobValue: receiptTotalSchema,
  /** The services on the receipts of `jobValue`, most used first. */
  services: z.array(z.object({ id: idSchema, name: z.string(), receiptCount: z.int() })),
  /** Without imported customers. */
  newCustomerCount: z.int(),
  /** As of now, whatever the range. `handedOver` is a subset of `all`. */
  receivables: z.object({ all: receiptTotalSchema, handedOver: receiptTotalSchema }),
});
export type Report = z.output<typeof reportSchema>;
