import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';
import { LANGUAGES } from '@shoe-repair/domain/language';

export default defineConfig({
  sourceLocale: 'en',
  locales: [...LANGUAGES],
  catalogs: [
    { path: '<rootDir>/apps/mobile/src/locales/{locale}', include: ['<rootDir>/apps/mobile/src'] },
    { path: '<rootDir>/apps/server/src/locales/{locale}', include: ['<rootDir>/apps/server/src'] },
  ],
  format: formatter({ origins: false }),
  compileNamespace: 'ts',
});
