import { ApiError } from '@shoe-repair/contract/api-error';
import type { Endpoint, ParsedInput } from '@shoe-repair/contract/endpoint';
import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 10;

export function parseInput<E extends Endpoint>(endpoint: E, rawInput: unknown): ParsedInput<E> {
  const result = z.safeParse<E['input']>(endpoint.input, rawInput);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join('.'), message: issue.message }));
  const message = issues.map((issue) => `${issue.field}: ${issue.message}`).join('; ');
  throw new ApiError('invalidInput', message, { details: { issues } });
}
