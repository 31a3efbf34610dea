import path from 'node:path';
import { runExpo } from '../../scripts/run-expo.ts';
import { PREVIEW_DIRECTORY } from './start-preview-server.ts';

const DEV_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/dev');

/** Exports the browser preview, unless PREVIEW_URL names one that is already running. */
export default function exportPreview() {
  if (!process.env.PREVIEW_URL) {
    runExpo(DEV_PROJECT_DIRECTORY, [
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      PREVIEW_DIRECTORY,
    ]);
  }
}
