import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Secrets } from './contracts';

const service = 'app.geartracker.session';

export const secrets: Secrets = {
  usesCookie: false,

  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },

  async save(tokens) {
    const saved = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Readable while a sync ends in a locked pocket, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('This phone could not store the sign-in.');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
