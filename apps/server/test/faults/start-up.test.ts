import { expect, test } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { spawnServer } from './support/server-process.ts';

test('lists the missing variables without a stack trace', async () => {
  const { environment } = await createDeployment();

  const server = spawnServer({ ...environment, SMTP_URL: undefined, AUTH_SECRET: undefined });

  expect(await server.waitForExit()).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'invalid environment variables:\n  SMTP_URL: is required\n  AUTH_SECRET: is required\n',
  });
});

test.each([
  {
    name: 'DATABASE_URL',
    getValue: ({ DATABASE_URL }) => DATABASE_URL.replace('_test_', '_missing_'),
    cause: 'shoe_repair_missing_',
  },
  { name: 'PHOTO_DIRECTORY', getValue: () => import.meta.filename, cause: 'EEXIST' },
  { name: 'PORT', getValue: ({ SMTP_URL }) => new URL(SMTP_URL).port, cause: 'EADDRINUSE' },
])('reports an unusable $name and its cause in one line', async ({ name, getValue, cause }) => {
  const { environment } = await createDeployment();

  const server = spawnServer({ ...environment, [name]: getValue(environment) });

  expect(await server.waitForExit()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(`^.*${name}.*${cause}.*\n$`),
  });
});
