import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './test-server.ts';

/** Starts one server for a test file. Each test begins at 2027-01-09T10:00Z. */
export async function setUpTestServer(dependencyOverrides = {}) {
  const server = await startTestServer(dependencyOverrides);
  beforeEach(() => server.clock.setTime('2027-01-09T10:00:00Z'));
  afterAll(() => server.close());
  return server;
}
