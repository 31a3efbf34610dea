import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

const DIRECTORY_MODE = 0o750;
const FILE_MODE = 0o640;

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

/** Creates `rootDirectory` if it is missing, and throws unless this process may write to it. */
export async function preparePhotoDirectory(rootDirectory: string): Promise<void> {
  try {
    await fs.mkdir(rootDirectory, { recursive: true, mode: DIRECTORY_MODE });
    await fs.access(rootDirectory, fs.constants.W_OK);
  } catch (cause) {
    throw new Error('PHOTO_DIRECTORY is not a writable directory', { cause });
  }
}

export function createFilePhotoStorage(rootDirectory: string): PhotoStorage {
  return {
    async writeFile(storagePath, content) {
      const filePath = path.join(rootDirectory, storagePath);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: DIRECTORY_MODE });
      await using file = await fs.open(temporaryPath, 'wx', FILE_MODE);
      await file.writeFile(content);
      await fs.rename(temporaryPath, filePath);
      // After the rename, so that a journaling file system commits the final name with the content.
      await file.sync();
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
