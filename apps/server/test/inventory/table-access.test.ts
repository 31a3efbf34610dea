import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runTenantTransaction } from '../../src/database/run-tenant-transaction.ts';
import { listTenantTableNames } from '../support/business-rows.ts';
import { createReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const GLOBAL_TABLE_NAMES = [
  'email_codes',
  'job_runs',
  'kysely_migration',
  'kysely_migration_lock',
  'orphaned_files',
  'pending_erasures',
  'rate_limits',
  'sessions',
  'users',
];

const server = await setUpTestServer();
const tenantTableNames = await listTenantTableNames(server);

async function selectRows(query) {
  return (await query.execute(server.database)).rows;
}

test('every table belongs to a business or is listed as global', async () => {
  const rows = await selectRows(sql`select tablename from pg_tables where schemaname = 'public'`);

  expect(rows.map((row) => row.tablename).sort()).toEqual(
    ['businesses', ...tenantTableNames, ...GLOBAL_TABLE_NAMES].sort(),
  );
});

test.each([
  ['businesses', 'id'],
  ...tenantTableNames.map((tableName) => [tableName, 'business_id']),
])('%s has row-level security with one permissive policy on %s', async (tableName, keyColumn) => {
  const policies = await selectRows(sql`
      select rowsecurity as is_enabled, cmd as command, qual as condition, with_check
      from pg_tables join pg_policies using (schemaname, tablename)
      where tablename = ${tableName} and permissive = 'PERMISSIVE'
    `);

  expect(policies).toEqual([
    {
      isEnabled: true,
      command: 'ALL',
      condition: `(${keyColumn} = current_business_id())`,
      withCheck: null,
    },
  ]);
});

test.each(tenantTableNames)(
  'the primary key and the tenant foreign keys of %s start with business_id',
  async (tableName) => {
    const firstColumns = await selectRows(sql`
    select distinct attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where conrelid = ${tableName}::regclass and contype in ('p', 'f') and confrelid <> 'users'::regclass
  `);

    expect(firstColumns).toEqual([{ name: 'business_id' }]);
  },
);

test.each(GLOBAL_TABLE_NAMES)('the tenant role has no privilege on %s', async (tableName) => {
  const rows = await selectRows(sql`
    select has_table_privilege('shoe_repair_tenant', ${tableName}, 'select, insert, update, delete') as has_privilege
  `);

  expect(rows).toEqual([{ hasPrivilege: false }]);
});

test("a query without a condition sees only its own business's rows", async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  await createReceipt(await createOwner(server));

  const rows = await runTenantTransaction(server.database, owner.business.id, (transaction) =>
    transaction.selectFrom('receipts').select('id').execute(),
  );

  expect(rows).toEqual([{ id: receipt.id }]);
});

test.each(['update payments set amount = 1', 'delete from payments', 'delete from receipt_events'])(
  'the tenant role cannot %s',
  async (statement) => {
    const owner = await createOwner(server);

    const result = runTenantTransaction(server.database, owner.business.id, (transaction) =>
      sql.raw(statement).execute(transaction),
    );

    await expect(result).rejects.toThrow('permission denied');
  },
);
