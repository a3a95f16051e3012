import type { HealthStore } from '../src/shared/services/HealthStore';

export const createFakeHealthStore = (): HealthStore => ({
  requestAccess: async () => 'unsupported',
  writeSeizure: async () => ({ status: 'unsupported' }),
  deleteSeizure: async () => undefined,
  readSleep: async () => [],
});
