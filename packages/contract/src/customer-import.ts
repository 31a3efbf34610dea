import { MAX_IMPORT_BYTES } from '@shoe-repair/domain/limits';
import { z } from 'zod';
import { bytesSchema, idSchema, singleLineSchema } from './field-schemas.ts';

const IMPORT_ACCESS = { role: 'member', plan: 'premium', permission: 'manageCustomers' } as const;

const rowErrorCodeSchema = z.enum([
  'nameMissing',
  'nameTooLong',
  'notesTooLong',
  'invalidText',
  'invalidPhone',
  'roundedPhone',
  'ambiguousPhone',
  'extraCells',
  'footerRow',
]);
export type RowErrorCode = z.output<typeof rowErrorCodeSchema>;

/** The `details` of an error that rejects the whole file. */
export const fileErrorDetailsSchema = z.object({
  reason: z.enum([
    'unsupportedFormat',
    'notUtf8',
    'invalidQuotes',
    'noRows',
    'tooManyRows',
    'tooLarge',
  ]),
  rowNumber: z.int().optional(),
});
export type FileErrorDetails = z.output<typeof fileErrorDetailsSchema>;

/** Zero-based column indexes. Name and notes cells are joined; the first non-empty phone is used. */
const columnMappingSchema = z.object({
  name: z.array(z.int()),
  phone: z.array(z.int()),
  notes: z.array(z.int()),
});
export type ColumnMapping = z.output<typeof columnMappingSchema>;

const importColumnSchema = z.object({ index: z.int(), header: z.string(), example: z.string() });
export type ImportColumn = z.output<typeof importColumnSchema>;

const importRowSchema = z.object({
  /** As a spreadsheet application numbers it: from 1, counting title, header and empty rows. */
  rowNumber: z.int(),
  name: z.string(),
  /** E.164, or the cell's text in a rejected row. */
  phone: z.string().nullable(),
});
export type ImportRow = z.output<typeof importRowSchema>;

const rejectedRowSchema = importRowSchema.extend({ code: rowErrorCodeSchema });
export type RejectedRow = z.output<typeof rejectedRowSchema>;

const importLayoutSchema = z.object({
  /** `null` unless the workbook has several sheets with content, of which only this one is read. */
  sheetName: z.string().nullable(),
  hasHeader: z.boolean(),
  /** Omits columns without a value. */
  columns: z.array(importColumnSchema),
  mapping: columnMappingSchema,
});
export type ImportLayout = z.output<typeof importLayoutSchema>;

const customerImportSchema = z.object({
  createdCount: z.int(),
  existingCount: z.int(),
  rejectedRows: z.array(rejectedRowSchema),
  /** The first rows of those that `createdCount` and `existingCount` count. */
  createdRows: z.array(importRowSchema),
  existingRows: z.array(importRowSchema),
  layout: importLayoutSchema,
});
export type CustomerImport = z.output<typeof customerImportSchema>;

const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

const columnIndexesSchema = z
  .string()
  .regex(/^(\d{1,3}(,\d{1,3}){0,199})?$/, { error: 'must be comma-separated column indexes' })
  .transform((text) => [...new Set(text.split(',').filter(Boolean).map(Number))]);

/**
 * Adds the customers of a CSV or XLSX file, and never changes an existing one. With `dryRun`, it
 * returns the same result and writes nothing. Passing any of the `Columns` fields replaces the
 * whole detected mapping.
 */
export const importCustomersEndpoint = {
  method: 'POST',
  path: '/v1/customer-imports',
  access: IMPORT_ACCESS,
  upload: { contentType: 'application/octet-stream', maxByteCount: MAX_IMPORT_BYTES },
  input: z.object({
    content: bytesSchema,
    fileName: singleLineSchema.max(255).default(''),
    dryRun: queryBooleanSchema.default(false),
    /** Identifies the import to `getImportProgressEndpoint`. */
    importId: idSchema.optional(),
    hasHeader: queryBooleanSchema.optional(),
    nameColumns: columnIndexesSchema.optional(),
    phoneColumns: columnIndexesSchema.optional(),
    notesColumns: columnIndexesSchema.optional(),
    /** Reads what would be an `ambiguousPhone` as a number of the business's country. */
    prefersNationalPhones: queryBooleanSchema.default(false),
  }),
  output: customerImportSchema,
} as const;

/** Responds with `notFound` until the import has created its first customer. */
export const getImportProgressEndpoint = {
  method: 'GET',
  path: '/v1/customer-imports/:importId',
  access: IMPORT_ACCESS,
  input: z.object({ importId: idSchema }),
  output: z.object({ createdCount: z.int() }),
} as const;
