import { randomUUID } from 'node:crypto';

export function buildService(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Heel replacement',
    listPrice: 4_000,
    builtIn: true,
    archived: false,
    ...overrides,
  };
}
