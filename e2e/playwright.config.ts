import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/get-launch-options.ts';
import { MAIN_SCREEN_TAG } from './support/scenario.ts';

// Main screens are captured in each of these variants, in addition to the default phone.
const SCREENSHOT_VARIANTS = {
  narrow: { viewport: { width: 320, height: 640 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  dark: { colorScheme: 'dark' },
  german: { language: 'de' },
  arabic: { language: 'ar' },
  japanese: { language: 'ja' },
};

export default defineConfig({
  globalSetup: './support/export-preview.ts',
  outputDir: '../output/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots-phone', testMatch: 'capture-screenshots.ts' },
    { name: 'screenshots-receipt-images', testMatch: 'capture-receipt-images.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testMatch: 'capture-screenshots.ts',
      grep: new RegExp(MAIN_SCREEN_TAG),
      use,
    })),
  ],
});
