import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../output/preview');

/** Serves the exported preview on a free loopback port, with index.html for every route. */
export async function startPreviewServer() {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
