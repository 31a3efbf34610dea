import type { Page } from '@playwright/test';
import type { startTestServer } from '../../apps/server/test/support/test-server.ts';
import type { createNetworkControls } from './create-network-controls.ts';
import type { createTranslator } from './create-translator.ts';

export const MAIN_SCREEN_TAG = '@main-screen';

export interface ScenarioContext {
  page: Page;
  server: Awaited<ReturnType<typeof startTestServer>>;
  openApp: (client: { token: string } | null, url?: string) => Promise<void>;
  network: ReturnType<typeof createNetworkControls>;
  translate: ReturnType<typeof createTranslator>;
}

/** One state of one screen. Every file in e2e/screenshots exports a `scenarios` array. */
export interface Scenario {
  /** The screenshot's file name without its extension. Unique across all files. */
  name: string;
  /** A main screen is captured in every variant; any other scenario only on the phone. */
  isMainScreen?: boolean;
  /** Resolves when the state is visible. */
  run: (context: ScenarioContext) => Promise<void>;
}
