import { z } from 'zod';
import { bytesSchema } from './field-schemas.ts';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const EXPORT_KINDS = ['customers', 'receipts', 'payments'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const getExportEndpoint = {
  method: 'GET',
  path: '/v1/export',
  access: { role: 'owner' },
  download: { contentType: XLSX_CONTENT_TYPE },
  input: z.object({ kind: z.enum(EXPORT_KINDS) }),
  output: bytesSchema,
} as const;
