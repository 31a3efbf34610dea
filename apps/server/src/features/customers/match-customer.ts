import type { PhoneQuery, SearchQuery } from '@shoe-repair/domain/search-query';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database.ts';

/** In the "C" collation this character sorts directly after the digits. */
const DIGIT_UPPER_BOUND = ':';

const builder = expressionBuilder<Tables, 'customers'>();

/** The SQL condition that finds the rows of `customers` that match the search. */
export function matchCustomer({ nameWords, phone }: SearchQuery): Expression<SqlBool> {
  if (!phone) {
    return matchName(nameWords);
  }
  // As an array of ids, the name matches leave every branch of the `or` with an index.
  const nameMatchIds = builder.selectFrom('customers').select('id').where(matchName(nameWords));
  return builder.or([matchPhone(phone), sql<boolean>`customers.id = any(array${nameMatchIds})`]);
}

/** Equivalent to `matchCustomer`, and cheaper for a row that the query has already selected. */
export function matchSelectedCustomer({ nameWords, phone }: SearchQuery): Expression<SqlBool> {
  return phone ? builder.or([matchPhone(phone), matchName(nameWords)]) : matchName(nameWords);
}

/** `strpos` has no wildcard characters, so `nameWords` need no escaping. */
function matchName(nameWords: string[]): Expression<SqlBool> {
  return builder.and(
    nameWords.map((word) =>
      builder(builder.fn('strpos', ['customers.searchName', builder.val(word)]), '>', 0),
    ),
  );
}

function matchPhone({ prefixes, suffix }: PhoneQuery): Expression<SqlBool> {
  return builder.or([
    ...prefixes.map((prefix) => matchPrefix('customers.phone', prefix)),
    matchPrefix('customers.reversedPhone', Array.from(suffix).reverse().join('')),
  ]);
}

/** A range, because `LIKE` is not leakproof and so uses no index under row-level security. */
function matchPrefix(
  column: 'customers.phone' | 'customers.reversedPhone',
  prefix: string,
): Expression<SqlBool> {
  return builder.between(column, prefix, prefix + DIGIT_UPPER_BOUND);
}
