import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { expect, test } from 'vitest';
import { createReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('ranks a match at the start of a word before a match inside a word', async () => {
  const owner = await createOwner(server);
  await createReceipt(owner, { customer: { name: 'Amelia Byrne', phone: null } });
  await createReceipt(owner, { customer: { name: 'Tom Eliot', phone: null } });
  await createReceipt(owner, { customer: { name: 'Elif Demir', phone: null } });

  const { data } = await owner.callEndpoint(listCustomerSuggestionsEndpoint, { query: 'eli' });

  expect(data.map(({ name }) => name)).toEqual(['Elif Demir', 'Tom Eliot', 'Amelia Byrne']);
});
