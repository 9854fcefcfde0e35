import { z } from 'zod';
import { readValue } from '@/services/storage/readValue';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';

const entrySchema = z.object({ fileId: z.string(), isOwner: z.boolean() });

export type ZoneFileEntry = z.infer<typeof entrySchema>;

/** Persists the file id of each zone. Drive's search can omit a file that a lookup by id finds. */
export class ZoneFileIndex {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `device/drive/files/${userId}/`;
  }

  async listZoneIds(): Promise<string[]> {
    return (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async getEntry(zoneId: string): Promise<ZoneFileEntry | null> {
    const value = await readValue(this.storage, this.keyPrefix + zoneId);
    return value ? entrySchema.parse(JSON.parse(value)) : null;
  }

  setEntry(zoneId: string, entry: ZoneFileEntry): Promise<void> {
    return this.storage.setMany({ [this.keyPrefix + zoneId]: JSON.stringify(entry) });
  }

  removeEntry(zoneId: string): Promise<void> {
    return this.storage.removeMany([this.keyPrefix + zoneId]);
  }
}
