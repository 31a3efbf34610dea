import { plural, t } from '@lingui/core/macro';
import type { z } from 'zod';

/** Translates the issues of zod's built-in checks. A message set on a schema takes precedence. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return t`Fill this in.`;
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t`Enter a complete email address, like name@example.com.`;
  }
  if (issue.code === 'too_small' && issue.origin === 'string' && issue.exact) {
    return getExactLengthMessage(Number(issue.minimum));
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    const characterCount = Number(issue.maximum);
    return issue.exact
      ? getExactLengthMessage(characterCount)
      : getMaxLengthMessage(characterCount);
  }
  return t`This is not valid. Check it and try again.`;
}

function getExactLengthMessage(characterCount: number): string {
  return plural(characterCount, {
    one: 'Enter exactly # character.',
    other: 'Enter exactly # characters.',
  });
}

export function getMaxLengthMessage(characterCount: number): string {
  return plural(characterCount, {
    one: 'Use at most # character.',
    other: 'Use at most # characters.',
  });
}
