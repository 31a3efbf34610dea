import type { SearchQuery } from '@shoe-repair/domain/search-query';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database.ts';

/** In the "C" collation this character sorts directly after the digits. */
const DIGIT_UPPER_BOUND = ':';

const builder = expressionBuilder<Tables, 'customers'>();

/** The SQL condition under which a row of `customers` matches the search. */
export function matchCustomer({ nameWords, phone }: SearchQuery): Expression<SqlBool> {
  // `strpos` has no wildcard characters, so the words need no escaping.
  const nameCondition = builder.and(
    nameWords.map((word) =>
      builder(builder.fn('strpos', ['customers.searchName', builder.val(word)]), '>', 0),
    ),
  );
  if (!phone) {
    return nameCondition;
  }
  return builder.or([
    ...phone.prefixes.map((prefix) => matchPrefix('customers.phone', prefix)),
    matchPrefix('customers.reversedPhone', Array.from(phone.suffix).reverse().join('')),
  ]);
}

/** A range, because `LIKE` is not leakproof and so uses no index under row-level security. */
function matchPrefix(
  column: 'customers.phone' | 'customers.reversedPhone',
  prefix: string,
): Expression<SqlBool> {
  return builder.between(column, prefix, prefix + DIGIT_UPPER_BOUND);
}
