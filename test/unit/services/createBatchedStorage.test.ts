import { createBatchedStorage } from '@/services/storage/createBatchedStorage';

/** A storage with the variable limit of SQLite before 3.32. Writing the key "invalid" fails. */
function createDatabase() {
  const values = new Map<string, string>();
  async function validateKeys(keys: string[]) {
    if (keys.length > 999) throw new Error('too many SQL variables');
    if (keys.includes('invalid')) throw new Error('write failed');
  }
  const storage = createBatchedStorage({
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      await validateKeys(keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      await validateKeys(Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      await validateKeys(keys);
      for (const key of keys) values.delete(key);
    },
  });
  return { storage, values };
}

const buildEntries = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`key${index}`, `${index}`]));

it('writes and reads 80,000 keys', async () => {
  const { storage } = createDatabase();
  const entries = buildEntries(80_000);
  await storage.setMany(entries);
  const storedEntries = await storage.getMany(await storage.getAllKeys());
  expect(JSON.stringify(storedEntries) === JSON.stringify(entries)).toBe(true);
});

it('removes more keys than one batch holds', async () => {
  const { storage } = createDatabase();
  await storage.setMany(buildEntries(2500));
  await storage.removeMany(Object.keys(buildEntries(2499)));
  expect(await storage.getAllKeys()).toEqual(['key2499']);
});

it('writes nothing when a write of 999 keys fails', async () => {
  const { storage, values } = createDatabase();
  await expect(storage.setMany({ ...buildEntries(998), invalid: '' })).rejects.toThrow();
  expect(values.size).toBe(0);
});

it('does not write the last key after an earlier batch fails', async () => {
  const { storage } = createDatabase();
  const entries = { invalid: '', ...buildEntries(2000), token: '1' };
  await expect(storage.setMany(entries)).rejects.toThrow('write failed');
  expect(await storage.getMany(['token'])).toEqual({ token: null });
});

it('applies a small write after a large one that started earlier', async () => {
  const { storage, values } = createDatabase();
  await Promise.all([storage.setMany(buildEntries(3000)), storage.setMany({ key2999: 'newer' })]);
  expect(values.get('key2999')).toBe('newer');
});
