import type { z } from 'zod';
import type { KeyValueStorage } from '../adapters/key-value-storage';

/** Returns `null` when `key` is missing or its value does not match `schema`. */
export async function readStoredJson<Schema extends z.ZodType>(
  keyValueStorage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const json = await keyValueStorage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    // An earlier version of the app may have stored another shape.
    return null;
  }
}

export function writeStoredJson(
  keyValueStorage: KeyValueStorage,
  key: string,
  value: object,
): Promise<void> {
  return keyValueStorage.setItem(key, JSON.stringify(value));
}
