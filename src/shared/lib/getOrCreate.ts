type Cache<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown };

export const getOrCreate = <Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value => {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
};
