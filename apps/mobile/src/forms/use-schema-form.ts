import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { getIssueMessage } from './get-issue-message';

/** `handleSubmit` passes the output of `schema`, or focuses the first invalid field. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  { shouldFocusError = true } = {},
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueMessage }),
    defaultValues,
    shouldFocusError,
  });
}
