import path from 'node:path';
import { defineScenarioTests } from './support/define-scenario-tests.ts';
import { test } from './support/test.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output/screenshots');

test.use({ deviceScaleFactor: 2 });

await defineScenarioTests(async (page, { project, title }) => {
  const variant = project.name.replace('screenshots-', '');
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${title}.png`),
    animations: 'disabled',
  });
});
