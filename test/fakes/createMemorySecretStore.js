export function createMemorySecretStore() {
  const secrets = new Map();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, secret) => void secrets.set(key, secret),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}
