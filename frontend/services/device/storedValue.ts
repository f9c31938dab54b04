import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): Promise<void>;
}

/** A small value that stays on this device. */
export function storedValue<Value>(name: string): StoredValue<Value> {
  const key = `foredue.${name}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    write: (value) =>
      value === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
