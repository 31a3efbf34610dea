import path from 'node:path';
import { defineScenarioTests } from './support/define-scenario-tests.ts';
import { test } from './support/test.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output/screenshots');

/** The status bar and the home bar of an iPhone, in points. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ context, page }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
});

await defineScenarioTests(async (page, { project, title }) => {
  const variant = project.name.replace('screenshots-', '');
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${title}.png`),
    animations: 'disabled',
  });
});
