import { deviceCrypto } from '../../src/services/crypto';

jest.mock('expo-crypto', () =>
  jest.requireActual('../support/expoCryptoMock').createExpoCryptoMock(),
);

it.each(['{"note":"Touched the pear"}', 'Crème fraîche, 豆腐, 🍐'])(
  'decrypts the ciphertext of %s',
  async (plaintext) => {
    const key = await deviceCrypto.generateKey();

    const ciphertext = await deviceCrypto.encryptText(plaintext, key);

    expect(await deviceCrypto.decryptText(ciphertext, key)).toBe(plaintext);
  },
);

it('rejects a ciphertext of another key', async () => {
  const ciphertext = await deviceCrypto.encryptText('Pear', await deviceCrypto.generateKey());

  const decryption = deviceCrypto.decryptText(ciphertext, await deviceCrypto.generateKey());

  await expect(decryption).rejects.toThrow('unable to authenticate data');
});
