/** AsyncStorage in memory. `limit` is the room in characters, and `dead` makes every call hang, as after a kill. */
export function memoryStorage(values = new Map()) {
  const size = (entries) => [...entries].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  const alive =
    (call) =>
    async (...given) =>
      storage.dead ? new Promise(() => {}) : call(...given);
  const storage = {
    values,
    limit: Infinity,
    dead: false,
    size: () => size(values),
    getAllKeys: alive(() => [...values.keys()].sort()),
    multiGet: alive((keys) => keys.map((key) => [key, values.get(key) ?? null])),
    multiRemove: alive((keys) => keys.forEach((key) => values.delete(key))),
    multiSet: alive((entries) => {
      if (storage.limit < Infinity && size(new Map([...values, ...entries])) > storage.limit)
        throw new Error('full');
      for (const [key, value] of entries) values.set(key, value);
    }),
  };
  return storage;
}
