import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';

const server = await setUpTestServer();

// Deleting a row looks up the rows that reference it, so without an index erasure is quadratic.
// A business has only a few members, so the references to them need none.
test('every foreign key to a table other than members has an index', async () => {
  const { rows } = await sql`
    select conname as name from pg_constraint
    where contype = 'f' and confrelid <> 'members'::regclass and not exists (
      select from pg_index
      where indrelid = conrelid
        and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
        and (indpred is null or pg_get_expr(indpred, indrelid) like '%IS NOT NULL)')
    )
  `.execute(server.database);

  expect(rows).toEqual([]);
});
