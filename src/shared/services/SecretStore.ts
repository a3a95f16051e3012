export type SecretStore = {
  /** Resolves to null only when the item is absent. Rejects when the store is locked. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
};
