// `lingui check` compares the source with the .po files. This compares the .po files with the
// compiled catalogs, which are the files that the app and the server load.
import { readFile } from 'node:fs/promises';
import { createCompiledCatalog, getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

const config = getConfig();

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

for (const catalog of await getCatalogs(config)) {
  for (const locale of config.locales) {
    const { messages } = await catalog.getTranslations(locale, config);
    const { source: expectedSource, errors } = createCompiledCatalog(locale, messages, {
      namespace: config.compileNamespace,
    });
    for (const { source, error } of errors) {
      reportFailure(
        `${catalog.getFilename(locale)}: invalid message "${source}": ${error.message}`,
      );
    }
    const compiledPath = `${catalog.path.replace('{locale}', locale)}.ts`;
    if ((await readFile(compiledPath, 'utf8')) !== expectedSource) {
      reportFailure(`${compiledPath} is out of date. Run "npm run catalogs".`);
    }
  }
}
