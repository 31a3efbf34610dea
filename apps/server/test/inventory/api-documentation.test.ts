import fs from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ENDPOINT_SAMPLES } from './endpoint-samples.ts';

const DOCUMENT_URL = new URL('../../../../docs/api.md', import.meta.url);

test('docs/api.md has a table row for every endpoint', async () => {
  const markdown = await fs.readFile(DOCUMENT_URL, 'utf8');

  const titles = ENDPOINT_SAMPLES.map(({ title }) => title);

  expect(titles.filter((title) => !markdown.includes(`| \`${title}\``))).toEqual([]);
});
