import { MAX_REPORT_YEARS } from '@shoe-repair/domain/limits';
import { PAYMENT_KINDS, PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { isWithinReportLimit } from '@shoe-repair/domain/report-range';
import { z } from 'zod';
import { customerSchema } from './customer-directory.ts';
import { calendarDateSchema, idSchema, languageSchema } from './field-schemas.ts';
import { createPageSchema, pageInputSchema } from './pagination.ts';
import { paymentSchema, receiptSummarySchema } from './receipt.ts';
import { reportSchema } from './report.ts';

const REPORT_ACCESS = { role: 'member', plan: 'premium', permission: 'viewReports' } as const;

/** Inclusive dates in the business's time zone. */
export const reportRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine((range) => range.startDate <= range.endDate, {
    path: ['endDate'],
    error: 'must not be before startDate',
  })
  .refine(isWithinReportLimit, {
    path: ['endDate'],
    error: `must be less than ${MAX_REPORT_YEARS} years after startDate`,
  });

export const getReportEndpoint = {
  method: 'GET',
  path: '/v1/report',
  access: REPORT_ACCESS,
  /** `language` translates the names of built-in services. */
  input: reportRangeSchema.safeExtend({ language: languageSchema.optional() }),
  output: reportSchema,
} as const;

export const reportPaymentFilterSchema = reportRangeSchema.safeExtend({
  kind: z.enum(PAYMENT_KINDS).optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  memberId: idSchema.optional(),
});
export type ReportPaymentFilter = z.output<typeof reportPaymentFilterSchema>;

const reportPaymentSchema = paymentSchema.omit({ voidedAt: true, voidReason: true }).extend({
  receiptId: idSchema,
  receiptNumber: z.int(),
  customerName: z.string(),
});
export type ReportPayment = z.output<typeof reportPaymentSchema>;

/** The rows behind a report's `payments`, `members` and `chart`, newest first. */
export const listReportPaymentsEndpoint = {
  method: 'GET',
  path: '/v1/report/payments',
  access: REPORT_ACCESS,
  input: reportPaymentFilterSchema.safeExtend(pageInputSchema.shape),
  output: createPageSchema(reportPaymentSchema),
} as const;

export const reportReceiptFilterSchema = reportRangeSchema.safeExtend({
  serviceId: idSchema.optional(),
});
export type ReportReceiptFilter = z.output<typeof reportReceiptFilterSchema>;

/** The rows behind a report's `jobValue` and `services`, latest order date first. */
export const listReportReceiptsEndpoint = {
  method: 'GET',
  path: '/v1/report/receipts',
  access: REPORT_ACCESS,
  input: reportReceiptFilterSchema.safeExtend(pageInputSchema.shape),
  output: createPageSchema(receiptSummarySchema),
} as const;

export const receivableFilterSchema = z.object({
  status: z.enum(['all', 'handedOver']).default('all'),
});
export type ReceivableFilter = z.output<typeof receivableFilterSchema>;

/** The rows behind a report's `receivables`, newest first. */
export const listReceivablesEndpoint = {
  method: 'GET',
  path: '/v1/report/receivables',
  access: REPORT_ACCESS,
  input: receivableFilterSchema.extend(pageInputSchema.shape),
  output: createPageSchema(receiptSummarySchema),
} as const;

/** The rows behind a report's `newCustomerCount`, newest first. */
export const listNewCustomersEndpoint = {
  method: 'GET',
  path: '/v1/report/customers',
  access: REPORT_ACCESS,
  input: reportRangeSchema.safeExtend(pageInputSchema.shape),
  output: createPageSchema(customerSchema),
} as const;
