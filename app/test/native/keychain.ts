type Options = { service: string };

export const keychain = new Map<
  string,
  { username: string; password: string }
>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const setGenericPassword = jest.fn(
  async (username: string, password: string, { service }: Options) => {
    keychain.set(service, { username, password });
    return { service } as Options | false;
  },
);

export const getGenericPassword = jest.fn(
  async ({ service }: Options) => keychain.get(service) ?? false,
);

export const resetGenericPassword = async ({ service }: Options) =>
  keychain.delete(service);
