// Starts the dev server and Expo on loopback. `--lan` serves a phone on the local network instead.
// PORT and PREVIEW_PORT override the ports; LAN_ADDRESS overrides the detected address.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment.ts';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('--lan requires a network interface with a non-loopback IPv4 address');
  }
  return lanInterface.address;
}

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const host = options.lan ? (process.env.LAN_ADDRESS ?? getLanAddress()) : '127.0.0.1';
const serverPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';
const apiUrl = `http://${host}:${serverPort}`;

console.log(`Browser preview: http://localhost:${previewPort}`);
if (options.lan) {
  console.log(`Bundler address for a development build on a phone: ${host}:${previewPort}`);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node apps/server/dev/main.ts',
      env: { HOST: host, PORT: serverPort, PUBLIC_URL: apiUrl },
    },
    {
      name: 'app',
      command: `expo start --port ${previewPort} ${options.lan ? '--lan' : '--localhost'}`,
      cwd: 'apps/mobile/dev',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['success', 'failure'], padPrefix: true },
);
// The process that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
