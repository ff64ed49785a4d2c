import type { Secrets } from './contracts';

export const secrets: Secrets = {
  usesCookie: true,
  load: async () => null,
  save: async () => undefined,
  clear: async () => undefined,
};
