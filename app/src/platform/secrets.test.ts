import { setGenericPassword } from '../../test/native/keychain';
import { secrets } from './secrets';

const tokens = { accessToken: 'a', refreshToken: 'r' };

test('keeps the tokens until they are cleared', async () => {
  await secrets.save(tokens);
  expect(await secrets.load()).toEqual(tokens);
  await secrets.clear();
  expect(await secrets.load()).toBeNull();
});

test('says so when the keystore refuses them', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(secrets.save(tokens)).rejects.toThrow('could not store');
});
