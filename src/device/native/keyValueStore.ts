import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../keyValueStore';

// A named store is part of iOS device backups. The library's default store is not.
export const nativeKeyValueStore: KeyValueStore = createAsyncStorage('demijohn');
