import { z } from 'zod';
import { emptySchema } from './field-schemas.ts';

export const getHealthEndpoint = {
  method: 'GET',
  path: '/health',
  access: { role: 'public' },
  input: emptySchema,
  output: z.object({ status: z.literal('ok') }),
} as const;
