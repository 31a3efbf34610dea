import { globSync } from 'node:fs';
import path from 'node:path';
import type { Page, TestInfo } from '@playwright/test';
import { MAIN_SCREEN_TAG, type Scenario } from './scenario.ts';
import { test } from './test.ts';
import { trackPhotoRequests } from './track-photo-requests.ts';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, '../screenshots');

type InspectPage = (page: Page, testInfo: TestInfo) => Promise<void>;

/** Defines one test per scenario, which reaches the scenario's state and calls `inspectPage`. */
export async function defineScenarioTests(inspectPage: InspectPage) {
  for (const fileName of globSync('*.ts', { cwd: SCENARIO_DIRECTORY }).sort()) {
    const { scenarios } = await import(`../screenshots/${fileName}`);
    test.describe(fileName, () => {
      scenarios.forEach((scenario: Scenario) => defineScenarioTest(scenario, inspectPage));
    });
  }
}

function defineScenarioTest({ name, isMainScreen, run }: Scenario, inspectPage: InspectPage) {
  const tag = isMainScreen ? [MAIN_SCREEN_TAG] : [];
  test(name, { tag }, async ({ page, server, openApp, network, translate }, testInfo) => {
    const { waitForPhotos } = trackPhotoRequests(page);
    await run({ page, server, openApp, network, translate });
    await waitForPhotos();
    await waitForAssets(page);
    await inspectPage(page, testInfo);
  });
}

async function waitForAssets(page: Page) {
  await page.waitForFunction(() => {
    // A lazy image outside the viewport would never finish loading.
    const images = [...document.images];
    images.forEach((image) => (image.loading = 'eager'));
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
}
