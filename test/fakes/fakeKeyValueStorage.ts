import type { KeyValueStorage } from '../../src/domain/keyValueStorage';

export type KeyValueOperation = 'read' | 'write';

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Fails every such operation until `clearFailures`, on `key` alone if it is given. */
  injectFailure(operation: KeyValueOperation, key?: string): void;
  clearFailures(): void;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();
  let failures: { operation: KeyValueOperation; key?: string }[] = [];

  function throwInjectedFailure(operation: KeyValueOperation, key: string): void {
    if (
      failures.some((failure) => failure.operation === operation && (failure.key ?? key) === key)
    ) {
      throw new Error(`Injected ${operation} failure for key ${key}`);
    }
  }

  return {
    items,
    async getItem(key) {
      throwInjectedFailure('read', key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwInjectedFailure('write', key);
      items.set(key, value);
    },
    injectFailure(operation, key) {
      failures.push({ operation, key });
    },
    clearFailures() {
      failures = [];
    },
  };
}
