export function memorySecrets() {
  const held = new Map();
  return {
    held,
    get: async (userId) => held.get(userId) ?? null,
    set: async (userId, secret) => void held.set(userId, secret),
    remove: async (userId) => void held.delete(userId),
  };
}
