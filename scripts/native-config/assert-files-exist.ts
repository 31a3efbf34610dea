import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

export function assertFilesExist(directory: string, relativePaths: string[]): void {
  for (const relativePath of relativePaths) {
    assert(existsSync(path.join(directory, relativePath)), `${relativePath} was not generated`);
  }
}
