import type { KeyValueStore } from '../../src/device/keyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  shouldFailWrites: boolean;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const values = new Map<string, string>();
  const store: FakeKeyValueStore = {
    shouldFailWrites: false,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (store.shouldFailWrites) throw new Error(`Cannot write key ${key}: no space left`);
      values.set(key, value);
    },
  };
  return store;
}
