/**
 * The subset of AsyncStorage that the app uses. A `setMany` or `removeMany` call of up to 999 keys
 * is atomic. A larger call is applied in the order of its keys, and can stop after any 999.
 */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
