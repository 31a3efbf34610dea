import { test } from '@playwright/test';
import { DEFAULT_LANGUAGE } from '@shoe-repair/domain/language';

/** Returns the `language` option of the running Playwright project. */
export function getProjectLanguage() {
  return test.info().project.use.language ?? DEFAULT_LANGUAGE;
}
