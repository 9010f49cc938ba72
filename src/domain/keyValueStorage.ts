import * as v from 'valibot';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Returns `defaultValue` if the key is absent, unreadable, or does not match `schema`. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<Value>,
  defaultValue: Value,
): Promise<Value> {
  try {
    const json = await storage.getItem(key);
    return json === null ? defaultValue : v.parse(schema, JSON.parse(json));
  } catch {
    return defaultValue;
  }
}
