import type { KeyValueStorage } from './KeyValueStorage';

export async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  return (await storage.getMany([key]))[key] ?? null;
}
