import {
  createServiceEndpoint,
  listServicesEndpoint,
  updateServiceEndpoint,
} from '@shoe-repair/contract/catalog';

export async function listServices(member, language) {
  const { data } = await member.callEndpoint(listServicesEndpoint, { language });
  return data;
}

export function createService(member, overrides = {}) {
  const input = { name: 'Zipper repair', listPrice: 1_800, ...overrides };
  return member.callEndpoint(createServiceEndpoint, input);
}

export function updateService(member, service, changes) {
  return member.callEndpoint(updateServiceEndpoint, { serviceId: service.id, ...changes });
}
