import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Paths are relative to the storage root and use `/`. */
export interface PhotoStorage {
  /** Resolves once the content is durable. A reader never sees a partial file. */
  writeFile: (storagePath: string, content: Uint8Array) => Promise<void>;
  readFile: (storagePath: string) => Promise<Buffer>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath: (storagePath: string) => Promise<void>;
  /** Yields the path of every file below a directory. A missing directory has none. */
  listFiles: (storagePath: string) => AsyncIterable<string>;
}

export function createFilePhotoStorage(rootDirectory: string): PhotoStorage {
  return {
    async writeFile(storagePath, content) {
      const filePath = path.join(rootDirectory, storagePath);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o750 });
      await fs.writeFile(temporaryPath, content, { flush: true, mode: 0o640 });
      await fs.rename(temporaryPath, filePath);
    },
    readFile(storagePath) {
      return fs.readFile(path.join(rootDirectory, storagePath));
    },
    deletePath(storagePath) {
      return fs.rm(path.join(rootDirectory, storagePath), { recursive: true, force: true });
    },
    listFiles: (storagePath) => listFiles(rootDirectory, storagePath),
  };
}

/** Reads one directory at a time, because a recursive `readdir` holds every path in memory. */
async function* listFiles(rootDirectory: string, storagePath: string): AsyncIterable<string> {
  const directory = path.join(rootDirectory, storagePath);
  const entries = existsSync(directory) ? await fs.readdir(directory, { withFileTypes: true }) : [];
  for (const entry of entries) {
    const entryPath = `${storagePath}/${entry.name}`;
    if (entry.isDirectory()) {
      yield* listFiles(rootDirectory, entryPath);
    } else if (entry.isFile()) {
      yield entryPath;
    }
  }
}
