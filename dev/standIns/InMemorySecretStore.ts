import type { SecretStore } from '../../src/shared/services/SecretStore';
import { createPersistedStore, type StandInStorage } from './createPersistedStore';

export const createInMemorySecretStore = (storage?: StandInStorage): SecretStore => {
  const secrets = createPersistedStore<Record<string, string | undefined>>(storage, 'secrets', {});
  const writeSecret = async (name: string, value?: string): Promise<void> =>
    secrets.setValue({ ...secrets.getValue(), [name]: value });

  return {
    getSecret: async name => secrets.getValue()[name] ?? null,
    setSecret: writeSecret,
    deleteSecret: name => writeSecret(name),
  };
};
