import {
  createDeletionCodeEndpoint,
  requestDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';

export async function createDeletionCode(client) {
  await client.callEndpoint(createDeletionCodeEndpoint, {});
  return client.server.mailer.getLatestCode(client.email);
}

export async function requestDeletion(client) {
  return client.callEndpoint(requestDeletionEndpoint, { code: await createDeletionCode(client) });
}
